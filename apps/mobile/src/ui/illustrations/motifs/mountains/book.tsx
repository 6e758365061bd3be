import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Book(): ReactElement {
  return (
    <>
      <Path d="M104 110v82q42-8 76 8q34-16 76-8v-82z" fill="#1F6560" />
      <Path d="M180 112q-30-22-68-14v84q40-8 68 10z" fill="#fff" />
      <Path d="M180 112q30-22 68-14v84q-40-8-68 10z" fill="#FBE9D2" />
      <Path d="M180 112q10-36 48-46v82q-36 10-48 44z" fill="#FFF6E6" />
      <Stroke
        d="M126 120q20-1 40 8M126 138q20-1 40 8M126 156q12 0 24 4"
        color="#EDA99F"
        width={3}
      />
      <Stroke d="M180 112v80" color="#E4C7A8" width={2} />
    </>
  );
}
