import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Sparkle, Stroke } from '../shapes';
import { Sky } from '../sky';

export function PlanScene(): ReactElement {
  return (
    <>
      <Sky top="#E0EFD9" horizon="#F7F1DE" />
      <Circle cx="180" cy="120" r="88" fill="#fff" opacity="0.5" />
      <Path d="M0 208q180-30 360 0v32H0z" fill="#B3D6A6" />
      <Rect x="126" y="56" width="108" height="140" rx="14" fill="#1F6560" />
      <Rect x="135" y="68" width="90" height="119" rx="7" fill="#fff" />
      <Rect x="160" y="48" width="40" height="18" rx="7" fill="#D9A566" />
      <Circle cx="154" cy="96" r="9" fill="#4E9069" />
      <Circle cx="154" cy="126" r="9" fill="#4E9069" />
      <Circle cx="154" cy="156" r="8" fill="none" stroke="#B5C8C2" strokeWidth="2" />
      <Stroke d="M150 96l3 3l6-6M150 126l3 3l6-6" color="#fff" width={2} />
      <Stroke d="M172 96h38M172 126h30M172 156h36" color="#B5C8C2" width={4} />
      <Sparkle x={254} y={78} scale={1.1} color="#F7B955" />
    </>
  );
}
