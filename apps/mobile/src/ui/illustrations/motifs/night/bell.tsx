import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Bell(): ReactElement {
  return (
    <>
      <Circle cx="180" cy="54" r="8" fill="none" stroke="#D9A566" strokeWidth="5" />
      <Circle cx="180" cy="150" r="10" fill="#B9814F" />
      <Path d="M132 146q16-14 16-48q0-36 32-36t32 36q0 34 16 48z" fill="#F5C073" />
      <Rect x="128" y="138" width="104" height="10" rx="5" fill="#D9A566" />
      <Stroke
        d="M118 82q-10 18-4 38M242 82q10 18 4 38M162 98q0-16 10-22"
        color="#FFF3D6"
        width={4}
      />
    </>
  );
}
