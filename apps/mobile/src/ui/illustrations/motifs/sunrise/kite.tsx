import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Kite(): ReactElement {
  return (
    <>
      <Stroke d="M168 146q-24 12-14 28t-34 26" color="#FFF6E6" width={3} />
      <Path d="M204 36l34 56l-70 56l-14-84z" fill="#1F6560" />
      <Path d="M204 36l-11 42l45 14zM154 64l39 14l-25 70z" fill="#E9765B" />
      <Path d="M142 160l24 12v-14l-24 14zM130 186l20 16l3-14l-25 11z" fill="#1F6560" />
    </>
  );
}
