import type { PropsWithChildren, ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Stars } from '../shapes';

export function ShoreLandscape({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      <Stars />
      <Circle cx="180" cy="108" r="78" fill="#BFE9DD" opacity="0.12" />
      <Rect x="0" y="166" width="360" height="74" fill="#2A7F7C" />
      {children}
      <Path d="M0 188q45-14 90 0t90 0t90 0t90 0v52H0z" fill="#1F6560" />
      <Path d="M0 218q90-18 180-2t180-6v30H0z" fill="#14474F" />
    </>
  );
}
