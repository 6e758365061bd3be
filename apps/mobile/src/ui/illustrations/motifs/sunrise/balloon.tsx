import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Balloon(): ReactElement {
  return (
    <>
      <Stroke d="M166 144l4 20M194 144l-4 20" color="#6B3815" width={2} />
      <Path d="M164 146q-38-32-38-62a54 50 0 0 1 108 0q0 30-38 62z" fill="#1F6560" />
      <Path d="M171 146q-44-84 9-112q53 28 9 112z" fill="#FFF6E6" />
      <Path d="M177 146q-18-80 3-112q21 32 3 112z" fill="#E9765B" />
      <Rect x="166" y="162" width="28" height="20" rx="5" fill="#6B3815" />
    </>
  );
}
