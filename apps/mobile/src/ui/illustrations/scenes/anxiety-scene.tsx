import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Sky } from '../sky';

export function AnxietyScene(): ReactElement {
  return (
    <>
      <Sky top="#CDE8F5" horizon="#EDF6F2" />
      <Circle cx="250" cy="70" r="24" fill="#FFF6DA" />
      <Path
        transform="translate(84 62) scale(1.1)"
        d="M-30 8a8 8 0 0 1 2-16a14 14 0 0 1 25-7a11 11 0 0 1 18 6a8.5 8.5 0 0 1 4 17z"
        fill="#fff"
        opacity="0.8"
      />
      <Path
        transform="translate(300 96) scale(0.7)"
        d="M-30 8a8 8 0 0 1 2-16a14 14 0 0 1 25-7a11 11 0 0 1 18 6a8.5 8.5 0 0 1 4 17z"
        fill="#fff"
        opacity="0.8"
      />
      <Rect y="146" width="360" height="94" fill="#8CC4DD" />
      <Path d="M182 66v80h-50z" fill="#fff" />
      <Path d="M188 86v60h34z" fill="#F5A67C" />
      <Path d="M134 151h92q-8 18-26 18h-42q-16 0-24-18z" fill="#22506B" />
      <Path d="M0 170q30-14 60 0t60 0t60 0t60 0t60 0t60 0v70H0z" fill="#5CA5C9" />
      <Path d="M-30 196q30-14 60 0t60 0t60 0t60 0t60 0t60 0t60 0v44H-30z" fill="#3B84AE" />
      <Path d="M0 222q30-14 60 0t60 0t60 0t60 0t60 0t60 0v18H0z" fill="#27648C" />
    </>
  );
}
