import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Hammock(): ReactElement {
  return (
    <>
      <Stroke d="M104 198v-104M256 198v-104" color="#8F5A33" width={10} />
      <Circle cx="104" cy="76" r="34" fill="#4E9069" />
      <Circle cx="256" cy="76" r="34" fill="#2F6B50" />
      <Stroke d="M106 118l20 16M254 118l-20 16" color="#6B4226" width={3} />
      <Ellipse cx="150" cy="140" rx="17" ry="10" fill="#fff" />
      <Path d="M122 130q58 30 116 0q-16 50-58 50t-58-50z" fill="#E9765B" />
      <Stroke d="M138 150q42 26 84 0" color="#FFF6E6" width={4} />
    </>
  );
}
