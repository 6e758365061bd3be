import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Letter(): ReactElement {
  return (
    <G transform="rotate(-6 180 140)">
      <Path d="M118 122l62-50l62 50v72h-124z" fill="#17504C" />
      <Rect x="134" y="82" width="92" height="90" rx="5" fill="#fff" />
      <Stroke d="M150 102h60M150 116h60M150 130h34" color="#EDA99F" width={4} />
      <Path d="M118 122l62 42l62-42v68q0 8-8 8h-108q-8 0-8-8z" fill="#2C8079" />
      <Circle cx="180" cy="166" r="11" fill="#F7B955" />
    </G>
  );
}
