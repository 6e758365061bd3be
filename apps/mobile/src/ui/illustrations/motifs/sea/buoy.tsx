import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

export function Buoy(): ReactElement {
  return (
    <>
      <Circle cx="180" cy="118" r="58" fill="#fff" />
      <Path
        d="M180 118l-22-54a58 58 0 0 1 44 0zM180 118l54-22a58 58 0 0 1 0 44zM180 118l22 54a58 58 0 0 1-44 0zM180 118l-54 22a58 58 0 0 1 0-44z"
        fill="#E9765B"
      />
      <Circle cx="180" cy="118" r="29" fill="#CFE6F0" />
    </>
  );
}
