import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Leaf, Stroke } from '../../shapes';

export function Teacup(): ReactElement {
  return (
    <>
      <Ellipse cx="180" cy="194" rx="64" ry="10" fill="#FFF6E6" />
      <Circle cx="228" cy="152" r="17" fill="none" stroke="#D9744D" strokeWidth="8" />
      <Path d="M130 124h100v22q0 46-50 46t-50-46z" fill="#E8895E" />
      <Ellipse cx="180" cy="124" rx="50" ry="9" fill="#FFF6E6" />
      <Ellipse cx="180" cy="125" rx="42" ry="6" fill="#8F5A33" />
      <Leaf x={170} y={178} angle={30} scale={0.7} color="#FFF6E6" />
      <Stroke
        d="M162 104q-10-12 0-22t0-20M182 102q-10-14 0-26t0-24M202 104q-10-12 0-22t0-20"
        color="#93A89D"
        width={4}
      />
    </>
  );
}
