import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Butterfly(): ReactElement {
  return (
    <G transform="rotate(12 180 116)">
      <Path d="M180 116q-24-64-66-56q-14 50 66 62q80-12 66-62q-42-8-66 56z" fill="#1F6560" />
      <Path d="M180 118q-64-4-52 40q32 22 52-34q20 56 52 34q12-44-52-40z" fill="#E9963A" />
      <Circle cx="138" cy="84" r="9" fill="#FFF6E6" />
      <Circle cx="222" cy="84" r="9" fill="#FFF6E6" />
      <Circle cx="148" cy="144" r="6" fill="#FFF6E6" />
      <Circle cx="212" cy="144" r="6" fill="#FFF6E6" />
      <Stroke d="M180 96v48" color="#572B40" width={8} />
      <Stroke d="M179 94q-2-18-12-24M181 94q2-18 12-24" color="#572B40" width={2} />
    </G>
  );
}
