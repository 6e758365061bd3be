import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Leaf, Stroke } from '../../shapes';

export function Oak(): ReactElement {
  return (
    <>
      <Path d="M172 120h16q-2 56 12 84h-40q14-28 12-84z" fill="#3F1D2E" />
      <Circle cx="144" cy="114" r="32" fill="#D9743A" />
      <Circle cx="216" cy="114" r="32" fill="#C9612F" />
      <Circle cx="180" cy="88" r="44" fill="#E9963A" />
      <Stroke d="M180 150v-44M180 140l-26-22M180 132l24-18" color="#3F1D2E" width={5} />
      <Leaf x={228} y={176} angle={50} scale={0.4} color="#F7B955" />
      <Leaf x={130} y={190} angle={-60} scale={0.4} color="#F7B955" />
    </>
  );
}
