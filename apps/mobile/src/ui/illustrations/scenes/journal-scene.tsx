import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Sky } from '../sky';

export function JournalScene(): ReactElement {
  return (
    <>
      <Sky top="#DCEBE7" horizon="#F3F1E2" />

      <Circle cx="180" cy="120" r="88" fill="#fff" opacity="0.5" />
      <Path d="M88 138v62q50-10 92 6q42-16 92-6v-62z" fill="#1F6560" />
      <Path d="M180 142q-36-22-84-14v64q48-8 84 8z" fill="#fff" />
      <Path d="M180 142q36-22 84-14v64q-48-8-84 8z" fill="#FBF3E0" />
      <Path
        d="M110 146q28-2 54 9M110 160q28-2 54 9M110 174q18-1 34 3M196 155q26-11 54-9M196 169q18-8 36-9"
        fill="none"
        stroke="#B5C8C2"
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Path
        d="M180 142q-3-34 2-62"
        fill="none"
        stroke="#2F6B50"
        strokeWidth="4"
        strokeLinecap="round"
      />
      <Path d="M179 116q-36 2-42-32q36-2 42 32z" fill="#6FAA7E" />
      <Path d="M181 94q2-38 42-40q0 38-42 40z" fill="#4E9069" />
      <Circle cx="122" cy="56" r="13" fill="#F7B955" />
    </>
  );
}
