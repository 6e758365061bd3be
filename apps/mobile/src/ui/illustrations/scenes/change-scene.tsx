import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Sky } from '../sky';

export function ChangeScene(): ReactElement {
  return (
    <>
      <Sky top="#FBD9D0" horizon="#FFEEDD" />
      <Circle cx="106" cy="72" r="22" fill="#FFF8EA" />
      <Path
        transform="translate(296 54) scale(0.8)"
        d="M-30 8a8 8 0 0 1 2-16a14 14 0 0 1 25-7a11 11 0 0 1 18 6a8.5 8.5 0 0 1 4 17z"
        fill="#fff"
        opacity="0.8"
      />
      <Path d="M-10 170l80-66l60 52l140-62l100 76v70H-10z" fill="#EDA99F" />
      <Path d="M84 186L196 56l122 130z" fill="#C96B6C" />
      <Path d="M196 56l122 130H214l10-44l-20-30z" fill="#AC535D" />
      <Path d="M196 56l31 33l-17-4l-10 13l-11-13l-21 4z" fill="#FFF6F0" />
      <Path d="M0 186q90-22 190-10t170-6v70H0z" fill="#7E3F52" />
      <Path d="M196 177q-40 8-8 20t-62 43h70q52-34 12-46t-6-16z" fill="#FBD9C4" />
      <Path
        transform="translate(60 196) scale(0.6)"
        d="M0-58l12 22h-6l13 19h-7l12 17h-21v10h-6v-10h-21l12-17h-7l13-19h-6z"
        fill="#572B40"
        stroke="#572B40"
        strokeWidth="2"
        strokeLinejoin="round"
      />
      <Path
        transform="translate(84 204) scale(0.45)"
        d="M0-58l12 22h-6l13 19h-7l12 17h-21v10h-6v-10h-21l12-17h-7l13-19h-6z"
        fill="#572B40"
        stroke="#572B40"
        strokeWidth="2"
        strokeLinejoin="round"
      />
      <Path
        transform="translate(296 200) scale(0.7)"
        d="M0-58l12 22h-6l13 19h-7l12 17h-21v10h-6v-10h-21l12-17h-7l13-19h-6z"
        fill="#572B40"
        stroke="#572B40"
        strokeWidth="2"
        strokeLinejoin="round"
      />
    </>
  );
}
