import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Wave(): ReactElement {
  return (
    <>
      <Path
        d="M70 186q50-10 64-66q14-54 66-52q38 4 42 38q-22-16-38 0q-18 26 14 54q24 20 72 26z"
        fill="#5DB3A8"
      />
      <Path
        d="M146 92q18-26 54-24q38 4 42 38q-22-16-38 0q-2-14-16-10q-4-14-20-6q-10-8-22 2z"
        fill="#F1F7F5"
      />
      <Stroke d="M166 122q-4 34-28 52M186 128q0 28 22 46" color="#BFE9DD" width={4} />
    </>
  );
}
