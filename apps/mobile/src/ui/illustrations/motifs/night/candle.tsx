import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Candle(): ReactElement {
  return (
    <>
      <Circle cx="180" cy="76" r="28" fill="#FFE2A3" opacity="0.3" />
      <Path d="M180 50q18 24 10 36q-10 10-20 0q-8-12 10-36z" fill="#F7B955" />
      <Stroke d="M180 84v16" color="#26235A" width={2} />
      <Rect x="158" y="98" width="44" height="68" rx="6" fill="#FFF3D6" />
      <Stroke d="M170 102v20M182 102v10" color="#EBD3AC" width={6} />
      <Path d="M132 160h96q-6 18-28 18h-40q-22 0-28-18z" fill="#D9A566" />
    </>
  );
}
