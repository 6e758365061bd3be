import type { PropsWithChildren, ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Cloud } from '../shapes';

export function SeaLandscape({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      <Circle cx="266" cy="58" r="22" fill="#FFF6DA" />
      <Cloud x={84} y={62} scale={1.1} />
      <Cloud x={304} y={96} scale={0.7} />
      <Rect x="0" y="146" width="360" height="94" fill="#8CC4DD" />
      {children}
      <Path d="M0 170q30-14 60 0t60 0t60 0t60 0t60 0t60 0v70H0z" fill="#5CA5C9" />
      <Path d="M-30 196q30-14 60 0t60 0t60 0t60 0t60 0t60 0t60 0v44H-30z" fill="#3B84AE" />
      <Path d="M0 222q30-14 60 0t60 0t60 0t60 0t60 0t60 0v18H0z" fill="#27648C" />
    </>
  );
}
