import type { PropsWithChildren, ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Stroke } from '../shapes';

export function ShoreLandscape({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      <Stroke
        d="M36 34h0.1M82 66h0.1M120 28h0.1M246 36h0.1M282 78h0.1M322 30h0.1M58 104h0.1M310 112h0.1M204 20h0.1"
        color="#fff"
        width={2.6}
        opacity="0.85"
      />
      <Circle cx="180" cy="108" r="78" fill="#BFE9DD" opacity="0.12" />
      <Rect x="0" y="166" width="360" height="74" fill="#2A7F7C" />
      {children}
      <Path d="M0 188q45-14 90 0t90 0t90 0t90 0v52H0z" fill="#1F6560" />
      <Path d="M0 218q90-18 180-2t180-6v30H0z" fill="#14474F" />
    </>
  );
}
