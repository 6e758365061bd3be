import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

export function Mushrooms(): ReactElement {
  return (
    <>
      <Path d="M154 130h24l6 68h-36z" fill="#FFF6E6" />
      <Path d="M108 136q4-58 58-58t58 58q-58 12-116 0z" fill="#D95F47" />
      <Circle cx="142" cy="112" r="8" fill="#FFF6E6" />
      <Circle cx="172" cy="98" r="6" fill="#FFF6E6" />
      <Circle cx="194" cy="120" r="8" fill="#FFF6E6" />
      <Path d="M222 170h14l3 30h-20z" fill="#FFF6E6" />
      <Path d="M200 174q2-30 29-30t29 30q-29 7-58 0z" fill="#F7B955" />
    </>
  );
}
