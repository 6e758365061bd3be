import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Leaf, Stroke } from '../shapes';
import { Sky } from '../sky';

export function SearchScene(): ReactElement {
  return (
    <>
      <Sky top="#DCEDF6" horizon="#F3F1E2" />
      <Circle cx="180" cy="120" r="88" fill="#fff" opacity="0.5" />
      <Path d="M0 200q90-26 190-6t170-10v56H0z" fill="#B3D6A6" />
      <Stroke d="M204 140l38 40" color="#8F5A33" width={15} />
      <Circle cx="170" cy="106" r="46" fill="#fff" />
      <Leaf x={170} y={134} angle={-30} scale={0.9} color="#6FAA7E" />
      <Leaf x={170} y={134} angle={26} scale={1.1} color="#4E9069" />
      <Circle cx="170" cy="106" r="46" fill="none" stroke="#1F6560" strokeWidth="10" />
    </>
  );
}
