import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Sparkle } from '../../shapes';

export function Crescent(): ReactElement {
  return (
    <>
      <Path d="M186 50a52 52 0 1 0 44 74a44 44 0 0 1-44-74z" fill="#FFF3D6" />
      <Sparkle x={218} y={80} scale={1.2} color="#FFF3D6" />
      <Sparkle x={246} y={104} scale={0.7} color="#FFF3D6" />
    </>
  );
}
