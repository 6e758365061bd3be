import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Bottle(): ReactElement {
  return (
    <G transform="rotate(32 180 134)">
      <Path
        d="M170 72h20v22q20 8 20 28v62q0 10-10 10h-40q-10 0-10-10v-62q0-20 20-28z"
        fill="#5DB39F"
      />
      <Rect x="172" y="56" width="16" height="16" rx="3" fill="#D9A566" />
      <Rect x="167" y="69" width="26" height="7" rx="3" fill="#3F9483" />
      <Rect x="168" y="110" width="24" height="70" rx="5" fill="#FFF6E6" />
      <Rect x="168" y="136" width="24" height="6" fill="#E9765B" />
      <Stroke d="M158 122v34" color="#fff" width={4} opacity="0.6" />
    </G>
  );
}
