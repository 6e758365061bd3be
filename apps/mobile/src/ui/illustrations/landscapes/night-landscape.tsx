import type { PropsWithChildren, ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Pine, Stars, Stroke } from '../shapes';

export function NightLandscape({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      <Stars />
      <Circle cx="180" cy="96" r="62" fill="#fff" opacity="0.1" />
      <Path d="M0 132q50-26 100 6t70 24h30q40-6 70-26t90-8v40H0z" fill="#5F519F" />
      <Rect x="0" y="162" width="360" height="78" fill="#3A3577" />
      <Stroke
        d="M152 174h56M162 187h36M148 200h50M170 213h24"
        color="#FFF3D6"
        width={4}
        opacity="0.6"
      />
      <Path d="M0 206q60-4 100 34H0zM360 198q-60 6-92 42h92z" fill="#26235A" />
      <Pine x={30} y={208} scale={0.8} color="#26235A" />
      <Pine x={330} y={204} scale={0.95} color="#26235A" />
      {children}
    </>
  );
}
