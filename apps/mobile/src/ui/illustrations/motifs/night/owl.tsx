import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Owl(): ReactElement {
  return (
    <>
      <Stroke d="M96 170q80-14 170-4" color="#26235A" width={8} />
      <Path
        d="M140 56l22 12q18-6 36 0l22-12q8 40 4 66q-6 42-44 42t-44-42q-4-26 4-66z"
        fill="#B9814F"
      />
      <Ellipse cx="180" cy="138" rx="25" ry="24" fill="#F3D9AE" />
      <Circle cx="162" cy="94" r="18" fill="#FFF3D6" />
      <Circle cx="198" cy="94" r="18" fill="#FFF3D6" />
      <Circle cx="163" cy="94" r="7" fill="#26235A" />
      <Circle cx="197" cy="94" r="7" fill="#26235A" />
      <Path d="M173 106h14l-7 14z" fill="#E9763B" />
    </>
  );
}
