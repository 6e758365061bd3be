import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Campfire(): ReactElement {
  return (
    <>
      <Path
        d="M180 72q4 28 26 46q4-8 2-18q26 30 16 58q-10 26-44 26t-44-28q-6-22 12-44q2 10 8 14q-2-32 24-54z"
        fill="#E9765B"
      />
      <Path d="M180 118q28 28 24 46q-4 18-24 18t-24-18q-2-18 24-46z" fill="#F7B955" />
      <Ellipse cx="180" cy="168" rx="10" ry="14" fill="#FFF6E6" />
      <Stroke d="M136 198l88-18" color="#6B4226" width={14} />
      <Stroke d="M136 180l88 18" color="#8F5A33" width={14} />
    </>
  );
}
