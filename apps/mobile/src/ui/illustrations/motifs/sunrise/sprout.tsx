import type { ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';

import { Leaf, Stroke } from '../../shapes';

export function Sprout(): ReactElement {
  return (
    <>
      <Stroke d="M180 200q-4-50 2-84" color="#2F6B50" width={6} />
      <Leaf x={178} y={156} angle={-56} scale={1.5} color="#6FAA7E" />
      <Leaf x={181} y={126} angle={42} scale={1.7} color="#4E9069" />
      <Ellipse cx="180" cy="204" rx="40" ry="12" fill="#6B3815" />
    </>
  );
}
