import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Heron(): ReactElement {
  return (
    <>
      <Stroke d="M172 136v50M182 136l14 20l-22 6" color="#F7B955" width={3} />
      <Path d="M126 142q18-44 58-40q20 4 14 20q-14 24-72 20z" fill="#fff" />
      <Stroke d="M192 114q16-12 0-30t4-28" color="#fff" width={10} />
      <Path d="M202 50l34 10l-34 3z" fill="#F7B955" />
      <Circle cx="198" cy="56" r="9" fill="#fff" />
      <Circle cx="200" cy="55" r="2" fill="#26235A" />
      <Path d="M130 138q22-30 54-24q-10 24-54 24z" fill="#C9C0F5" />
    </>
  );
}
