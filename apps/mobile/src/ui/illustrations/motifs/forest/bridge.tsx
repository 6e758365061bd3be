import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Bridge(): ReactElement {
  return (
    <>
      <Path d="M158 168h44l40 60h-124z" fill="#8CC4DD" />
      <Stroke
        d="M108 176v-34M144 154v-34M180 146v-34M216 154v-34M252 176v-34M108 144q72-60 144 0"
        color="#C4683F"
        width={6}
      />
      <Path d="M96 184q84-80 168 0v12h-28q-56-62-112 0h-28z" fill="#8F5A33" />
    </>
  );
}
