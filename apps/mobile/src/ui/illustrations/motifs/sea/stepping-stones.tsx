import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function SteppingStones(): ReactElement {
  return (
    <>
      <Path d="M92 178q0-36 36-36t36 36z" fill="#22506B" />
      <Ellipse cx="128" cy="147" rx="25" ry="6" fill="#6F97AC" />
      <Path d="M156 178q-2-60 30-60t30 60z" fill="#3E6C86" />
      <Ellipse cx="186" cy="123" rx="18" ry="5" fill="#9DBDCC" />
      <Path d="M208 178q-2-84 26-84t28 84z" fill="#5D89A1" />
      <Ellipse cx="234" cy="99" rx="13" ry="5" fill="#C5DAE3" />
      <Stroke
        d="M128 130q10-34 46-24M192 104q6-26 32-22"
        color="#E9765B"
        width={4}
        strokeDasharray="1 9"
      />
    </>
  );
}
