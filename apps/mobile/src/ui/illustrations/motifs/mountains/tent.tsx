import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Tent(): ReactElement {
  return (
    <>
      <Stroke d="M180 98l-92 102M180 98l92 102" color="#FFF6E6" width={2} />
      <Path d="M180 92l72 110h-144z" fill="#F7B955" />
      <Path d="M180 92l72 110h-72z" fill="#E9963A" />
      <Path d="M180 126q6 46 28 76h-56q22-30 28-76z" fill="#572B40" />
      <Stroke d="M180 94v-26" color="#572B40" width={3} />
      <Path d="M181 66l24 8l-24 8z" fill="#1F6560" />
    </>
  );
}
