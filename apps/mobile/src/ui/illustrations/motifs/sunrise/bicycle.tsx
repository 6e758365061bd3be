import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Bicycle(): ReactElement {
  return (
    <>
      <Circle cx="132" cy="168" r="31" fill="none" stroke="#3A2410" strokeWidth="6" />
      <Circle cx="228" cy="168" r="31" fill="none" stroke="#3A2410" strokeWidth="6" />
      <Stroke
        d="M132 168l28-46h54l-36 46zM178 168l-22-58M228 168l-20-66"
        color="#1F6560"
        width={6}
      />
      <Stroke d="M144 108h24M208 102q10-8 22-4" color="#3A2410" width={7} />
      <Circle cx="178" cy="168" r="7" fill="#FFF6E6" />
    </>
  );
}
