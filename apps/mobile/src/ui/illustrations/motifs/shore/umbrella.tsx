import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Umbrella(): ReactElement {
  return (
    <>
      <Stroke d="M180 56v112q0 14-13 14t-13-12" color="#F1F7F5" width={5} />
      <Path d="M108 124q6-62 72-62t72 62q-24-16-48 0q-24-16-48 0q-24-16-48 0z" fill="#F5A67C" />
      <Path d="M156 124q0-46 24-62q24 16 24 62q-24-16-48 0z" fill="#FFF6E6" />
      <Stroke d="M112 56l-4 12M140 36l-4 12M228 38l-4 12M256 62l-4 12" color="#BFE9DD" width={3} />
    </>
  );
}
