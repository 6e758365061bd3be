import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Cloud } from '../shapes';
import { Sky } from '../sky';

export function MotivationScene(): ReactElement {
  return (
    <>
      <Sky top="#FFE9B8" horizon="#FFC98A" />

      <Circle cx="180" cy="140" r="104" fill="#FFF3D1" opacity="0.35" />
      <Circle cx="180" cy="140" r="76" fill="#FFF3D1" opacity="0.5" />
      <Circle cx="180" cy="140" r="50" fill="#F7922F" />
      <Path
        transform="translate(112 64) scale(1)"
        d="M-10 0q5-6 10 1q5-7 10-1"
        fill="none"
        stroke="#9A5317"
        strokeWidth="2"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        transform="translate(136 48) scale(0.7)"
        d="M-10 0q5-6 10 1q5-7 10-1"
        fill="none"
        stroke="#9A5317"
        strokeWidth="2"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Cloud x={290} y={64} scale={1} />
      <Path d="M0 160q70-40 150-2t210-14v96H0z" fill="#E9A24B" />
      <Path d="M0 196q110-12 190-18t170 6v56H0z" fill="#C9742B" />
      <Path d="M0 204q90-10 180 14t180 2v20H0z" fill="#8F4A1E" />
    </>
  );
}
