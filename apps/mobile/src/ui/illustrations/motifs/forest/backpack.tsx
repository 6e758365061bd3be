import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Backpack(): ReactElement {
  return (
    <>
      <Stroke d="M166 94q0-18 14-18t14 18" color="#8F5A33" width={6} />
      <Rect x="124" y="142" width="112" height="48" rx="12" fill="#B9683A" />
      <Rect x="138" y="90" width="84" height="110" rx="26" fill="#E08E4E" />
      <Path d="M138 122q0-32 28-32h28q28 0 28 32q0 14-14 14h-56q-14 0-14-14z" fill="#B9683A" />
      <Rect x="154" y="158" width="52" height="32" rx="8" fill="#F5C073" />
      <Stroke d="M162 122v22M198 122v22" color="#FFF6E6" width={6} />
      <Stroke d="M164 169h32" color="#B9683A" width={3} />
    </>
  );
}
