import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Baskets(): ReactElement {
  return (
    <>
      <Stroke d="M108 150q0-52 32-52t32 52M190 150q0-52 32-52t32 52" color="#8F5A33" width={5} />
      <Circle cx="126" cy="144" r="13" fill="#E9765B" />
      <Circle cx="152" cy="142" r="14" fill="#D95F47" />
      <Circle cx="222" cy="144" r="13" fill="#F7B955" />
      <Path d="M102 148h76l-10 50h-56zM184 148h76l-10 50h-56z" fill="#D9A566" />
      <Stroke d="M110 165h60M114 182h52M192 165h60M196 182h52" color="#B07B3F" width={3} />
    </>
  );
}
