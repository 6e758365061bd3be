import type { PropsWithChildren, ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Pine } from '../shapes';

export function ForestLandscape({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      <Circle cx="180" cy="104" r="62" fill="#FCFBE8" />
      <Path d="M0 150q90-40 180-6t180-12v108H0z" fill="#B3D6A6" />
      <Pine x={44} y={166} scale={1.2} color="#6FAA7E" />
      <Pine x={88} y={170} scale={0.85} color="#6FAA7E" />
      <Pine x={278} y={168} scale={0.9} color="#6FAA7E" />
      <Pine x={322} y={170} scale={1.35} color="#6FAA7E" />
      <Path d="M0 180q180-24 360 0v60H0z" fill="#4E9069" />
      {children}
      <Path d="M0 216q100-16 190 2t170-6v28H0z" fill="#2F6B50" />
    </>
  );
}
