import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Flag(): ReactElement {
  return (
    <>
      <Path d="M96 228q48-76 80-76t92 82z" fill="#8F4A1E" />
      <Stroke d="M166 158v-104" color="#3A2410" width={5} />
      <Path d="M169 56q20-10 38 0t38 2l-12 24l12 24q-20 8-38-2t-38 0z" fill="#1F6560" />
      <Circle cx="166" cy="50" r="6" fill="#E9765B" />
    </>
  );
}
