import type { PropsWithChildren, ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Cloud, Stroke } from '../shapes';

export function SunriseLandscape({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      <Circle cx="180" cy="128" r="104" fill="#FFF3D1" opacity="0.35" />
      <Circle cx="180" cy="128" r="76" fill="#FFF6DC" opacity="0.8" />
      <Cloud x={296} y={58} scale={1} />
      <Stroke d="M70 62q5-6 10 1q5-7 10-1M94 44q4-4 7 1q4-5 7-1" color="#9A5317" width={2} />
      <Path d="M0 160q70-40 150-2t210-14v96H0z" fill="#E9A24B" />
      <Path d="M0 196q110-12 190-18t170 6v56H0z" fill="#C9742B" />
      {children}
      <Path d="M0 204q90-10 180 14t180 2v20H0z" fill="#8F4A1E" />
    </>
  );
}
