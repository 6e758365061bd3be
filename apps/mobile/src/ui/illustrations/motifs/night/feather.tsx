import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Feather(): ReactElement {
  return (
    <>
      <Path
        d="M144 148q-8-84 94-108q4 34-14 62l-20 4l12 8q-10 14-24 22l-20-2l8 8q-16 6-36 6z"
        fill="#FFF3D6"
      />
      <Path d="M144 148q-8-84 94-108q-60 46-94 108z" fill="#F5D3DB" />
      <Stroke d="M130 170q36-66 84-108" color="#D9A566" width={3} />
    </>
  );
}
