import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Windmill(): ReactElement {
  return (
    <>
      <Path d="M164 104h32l14 98h-60z" fill="#B5482F" />
      <Path d="M172 202v-18a8 8 0 0 1 16 0v18z" fill="#FFF6E6" />
      <Path d="M160 108q20-38 40 0z" fill="#6B3815" />
      <G transform="rotate(35 180 100)">
        <Path
          d="M174 88l-8-52h28l-8 52zM192 94l52-8v28l-52-8zM186 112l8 52h-28l8-52zM168 106l-52 8v-28l52 8z"
          fill="#1F6560"
        />
        <Stroke d="M180 34v132M114 100h132" color="#6B3815" width={3} />
      </G>
      <Circle cx="180" cy="100" r="6" fill="#FFF6E6" />
    </>
  );
}
