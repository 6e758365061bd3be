import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Lantern(): ReactElement {
  return (
    <>
      <Circle cx="180" cy="142" r="58" fill="#FFE2A3" opacity="0.6" />
      <Circle cx="180" cy="80" r="18" fill="none" stroke="#572B40" strokeWidth="4" />
      <Rect x="152" y="110" width="56" height="78" rx="8" fill="#FFD98A" />
      <Path d="M180 130q18 22 12 34q-12 14-24 0q-6-12 12-34z" fill="#E9765B" />
      <Stroke d="M152 112v74M208 112v74" color="#572B40" width={5} />
      <Path d="M142 114l24-24h28l24 24z" fill="#572B40" />
      <Rect x="142" y="184" width="76" height="16" rx="5" fill="#3F1D2E" />
    </>
  );
}
