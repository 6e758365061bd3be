import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Signpost(): ReactElement {
  return (
    <>
      <Rect x="174" y="62" width="12" height="144" rx="5" fill="#572B40" />
      <Path d="M150 76h76l20 16l-20 16h-76z" fill="#1F6560" />
      <Path d="M210 118h-76l-20 16l20 16h76z" fill="#F7B955" />
      <Stroke d="M166 92h50" color="#FFF6E6" width={4} />
      <Stroke d="M144 134h50" color="#572B40" width={4} />
    </>
  );
}
