import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Whale(): ReactElement {
  return (
    <>
      <Path
        d="M100 178q-6-72 58-72q40 0 58 36q16 4 18-22q-18-6-18-26q18 0 25 14q9-13 27-10q-2 20-19 24q4 44-30 56z"
        fill="#22506B"
      />
      <Circle cx="132" cy="140" r="4" fill="#fff" />
      <Stroke d="M106 154q20 10 42 0" color="#8CC4DD" width={3} />
      <Stroke d="M150 98q0-30-20-26M152 98q2-38 24-30" color="#5CA5C9" width={5} />
      <Circle cx="120" cy="82" r="3.5" fill="#5CA5C9" />
      <Circle cx="186" cy="78" r="3.5" fill="#5CA5C9" />
    </>
  );
}
