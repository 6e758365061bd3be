import type { ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';

import { Leaf } from '../../shapes';

export function Lotus(): ReactElement {
  return (
    <>
      <Ellipse cx="180" cy="176" rx="74" ry="11" fill="#3F8F86" />
      <Leaf x={180} y={172} angle={-72} scale={1.6} color="#D98BB0" />
      <Leaf x={180} y={172} angle={72} scale={1.6} color="#D98BB0" />
      <Leaf x={180} y={172} angle={-38} scale={1.85} color="#F5B8CB" />
      <Leaf x={180} y={172} angle={38} scale={1.85} color="#F5B8CB" />
      <Leaf x={180} y={172} angle={0} scale={2.1} color="#FFE6EA" />
    </>
  );
}
