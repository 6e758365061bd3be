import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

export function Clouds(): ReactElement {
  return (
    <>
      <Circle cx="204" cy="74" r="26" fill="#FFF3D6" />
      <Path
        d="M-30 8a8 8 0 0 1 2-16a14 14 0 0 1 25-7a11 11 0 0 1 18 6a8.5 8.5 0 0 1 4 17z"
        fill="#DCD2F5"
        transform="translate(222 108) scale(1.5)"
      />
      <Path
        d="M-30 8a8 8 0 0 1 2-16a14 14 0 0 1 25-7a11 11 0 0 1 18 6a8.5 8.5 0 0 1 4 17z"
        fill="#fff"
        transform="translate(164 118) scale(2.1)"
      />
    </>
  );
}
