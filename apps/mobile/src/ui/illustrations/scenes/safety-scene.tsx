import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Leaf, Sparkle, Stroke } from '../shapes';
import { Sky } from '../sky';

export function SafetyScene(): ReactElement {
  return (
    <>
      <Sky top="#FBE2DD" horizon="#FFF1E0" />
      <Circle cx="180" cy="120" r="88" fill="#fff" opacity="0.5" />
      <Path d="M0 208q180-30 360 0v32H0z" fill="#EDA99F" />
      <Leaf x={178} y={194} angle={-62} scale={1.8} color="#4E9069" />
      <Leaf x={182} y={194} angle={62} scale={1.8} color="#6FAA7E" />
      <Path
        d="M180 166q-54-34-54-68q0-28 28-28q18 0 26 18q8-18 26-18q28 0 28 28q0 34-54 68z"
        fill="#C96B6C"
      />
      <Stroke d="M140 98q0-14 14-14" color="#FFF6E6" width={4} />
      <Sparkle x={252} y={66} scale={1} color="#F7B955" />
    </>
  );
}
