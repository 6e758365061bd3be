import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Sky } from '../sky';

export function StressScene(): ReactElement {
  return (
    <>
      <Sky top="#DDEFD5" horizon="#F5F6DC" />
      <Circle cx="180" cy="104" r="62" fill="#FCFBE8" />
      <Path d="M0 150q90-40 180-6t180-12v108H0z" fill="#B3D6A6" />
      <Path
        transform="translate(44 166) scale(1.2)"
        d="M0-58l12 22h-6l13 19h-7l12 17h-21v10h-6v-10h-21l12-17h-7l13-19h-6z"
        fill="#6FAA7E"
        stroke="#6FAA7E"
        strokeWidth="2"
        strokeLinejoin="round"
      />
      <Path
        transform="translate(88 170) scale(0.85)"
        d="M0-58l12 22h-6l13 19h-7l12 17h-21v10h-6v-10h-21l12-17h-7l13-19h-6z"
        fill="#6FAA7E"
        stroke="#6FAA7E"
        strokeWidth="2"
        strokeLinejoin="round"
      />
      <Path
        transform="translate(278 168) scale(0.9)"
        d="M0-58l12 22h-6l13 19h-7l12 17h-21v10h-6v-10h-21l12-17h-7l13-19h-6z"
        fill="#6FAA7E"
        stroke="#6FAA7E"
        strokeWidth="2"
        strokeLinejoin="round"
      />
      <Path
        transform="translate(322 170) scale(1.35)"
        d="M0-58l12 22h-6l13 19h-7l12 17h-21v10h-6v-10h-21l12-17h-7l13-19h-6z"
        fill="#6FAA7E"
        stroke="#6FAA7E"
        strokeWidth="2"
        strokeLinejoin="round"
      />
      <Path d="M0 180q180-24 360 0v60H0z" fill="#4E9069" />
      <Ellipse cx="180" cy="184" rx="50" ry="17" fill="#3B5250" />
      <Ellipse cx="177" cy="155" rx="37" ry="14" fill="#66807A" />
      <Ellipse cx="183" cy="131" rx="26" ry="11.5" fill="#93A89D" />
      <Ellipse cx="179" cy="112" rx="15" ry="8.5" fill="#D9A566" />
      <Path d="M0 216q100-16 190 2t170-6v28H0z" fill="#2F6B50" />
    </>
  );
}
