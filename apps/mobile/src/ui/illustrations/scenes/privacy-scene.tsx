import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Leaf, Sparkle, Stroke } from '../shapes';
import { Sky } from '../sky';

export function PrivacyScene(): ReactElement {
  return (
    <>
      <Sky top="#DCEBE7" horizon="#F3F1E2" />
      <Circle cx="180" cy="120" r="88" fill="#fff" opacity="0.5" />
      <Leaf x={142} y={194} angle={-48} scale={1.4} color="#6FAA7E" />
      <Leaf x={218} y={194} angle={48} scale={1.4} color="#4E9069" />
      <Path d="M0 204q180-30 360 0v36H0z" fill="#B3D6A6" />
      <Stroke d="M154 116v-24a26 26 0 0 1 52 0v24" color="#D9A566" width={11} />
      <Rect x="134" y="110" width="92" height="84" rx="20" fill="#1F6560" />
      <Circle cx="180" cy="144" r="10" fill="#FFF6E6" />
      <Stroke d="M180 148v20" color="#FFF6E6" width={8} />
      <Sparkle x={244} y={74} scale={1.1} color="#F7B955" />
    </>
  );
}
