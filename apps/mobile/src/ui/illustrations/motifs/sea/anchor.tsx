import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Anchor(): ReactElement {
  return (
    <>
      <Ellipse cx="180" cy="176" rx="76" ry="18" fill="#F3DDB0" />
      <Circle cx="180" cy="56" r="11" fill="none" stroke="#22506B" strokeWidth="7" />
      <Stroke d="M180 68v88M156 86h48M134 122q6 36 46 36t46-36" color="#22506B" width={9} />
      <Path d="M122 132l8-26l20 18zM238 132l-8-26l-20 18z" fill="#22506B" />
      <Stroke d="M190 60q26 34-8 44t6 30" color="#E9765B" width={4} />
    </>
  );
}
