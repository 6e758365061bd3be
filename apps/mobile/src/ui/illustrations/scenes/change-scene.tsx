import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Cloud, Pine } from '../shapes';
import { Sky } from '../sky';

export function ChangeScene(): ReactElement {
  return (
    <>
      <Sky top="#FBD9D0" horizon="#FFEEDD" />

      <Circle cx="106" cy="72" r="22" fill="#FFF8EA" />
      <Cloud x={296} y={54} scale={0.8} />
      <Path d="M-10 170l80-66l60 52l140-62l100 76v70H-10z" fill="#EDA99F" />
      <Path d="M84 186L196 56l122 130z" fill="#C96B6C" />
      <Path d="M196 56l122 130H214l10-44l-20-30z" fill="#AC535D" />
      <Path d="M196 56l31 33l-17-4l-10 13l-11-13l-21 4z" fill="#FFF6F0" />
      <Path d="M0 186q90-22 190-10t170-6v70H0z" fill="#7E3F52" />
      <Path d="M196 177q-40 8-8 20t-62 43h70q52-34 12-46t-6-16z" fill="#FBD9C4" />
      <Pine x={60} y={196} scale={0.6} color="#572B40" />
      <Pine x={84} y={204} scale={0.45} color="#572B40" />
      <Pine x={296} y={200} scale={0.7} color="#572B40" />
    </>
  );
}
