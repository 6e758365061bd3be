import type { ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function CableCar(): ReactElement {
  return (
    <>
      <Stroke d="M0 104l360-88" color="#572B40" width={3} />
      <Stroke d="M180 60v34" color="#572B40" width={6} />
      <Circle cx="180" cy="60" r="7" fill="#572B40" />
      <Rect x="150" y="88" width="60" height="12" rx="5" fill="#572B40" />
      <Rect x="136" y="96" width="88" height="70" rx="18" fill="#1F6560" />
      <Rect x="146" y="108" width="30" height="26" rx="6" fill="#FFF6E6" />
      <Rect x="184" y="108" width="30" height="26" rx="6" fill="#FFF6E6" />
      <Rect x="136" y="143" width="88" height="6" fill="#F7B955" />
    </>
  );
}
