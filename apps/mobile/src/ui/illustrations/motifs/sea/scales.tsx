import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Scales(): ReactElement {
  return (
    <>
      <Ellipse cx="180" cy="176" rx="76" ry="18" fill="#F3DDB0" />
      <Stroke d="M180 64v96M158 162h44M130 82l100-8" color="#22506B" width={7} />
      <Stroke d="M108 126l22-44l22 44M208 118l22-44l22 44" color="#22506B" width={2} />
      <Path d="M102 124h56q-4 20-28 20t-28-20z" fill="#E9765B" />
      <Path d="M202 116h56q-4 20-28 20t-28-20z" fill="#F7B955" />
      <Circle cx="180" cy="60" r="8" fill="#F7B955" />
    </>
  );
}
