import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Leaf, Stroke } from '../shapes';
import { Sky } from '../sky';

export function ProgressScene(): ReactElement {
  return (
    <>
      <Sky top="#FCEBCF" horizon="#F5F6DC" />
      <Circle cx="180" cy="120" r="88" fill="#fff" opacity="0.5" />
      <Circle cx="118" cy="68" r="15" fill="#F7B955" />
      <Stroke d="M124 200v-30M178 196v-64M234 200v-100" color="#2F6B50" width={4} />
      <Leaf x={124} y={174} angle={30} scale={0.6} color="#6FAA7E" />
      <Leaf x={178} y={160} angle={-50} scale={0.8} color="#6FAA7E" />
      <Leaf x={178} y={138} angle={32} scale={0.85} color="#4E9069" />
      <Leaf x={234} y={160} angle={52} scale={0.9} color="#6FAA7E" />
      <Leaf x={234} y={132} angle={-48} scale={0.9} color="#4E9069" />
      <Leaf x={234} y={104} angle={12} scale={1.05} color="#2F6B50" />
      <Path d="M0 204q180-30 360 0v36H0z" fill="#4E9069" />
    </>
  );
}
