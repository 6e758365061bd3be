import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Rect } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Telescope(): ReactElement {
  return (
    <>
      <Ellipse cx="180" cy="176" rx="76" ry="18" fill="#F3DDB0" />
      <Stroke d="M180 110l-28 56M180 110l28 56M180 110v56" color="#8F5A33" width={5} />
      <G transform="rotate(-22 180 98)">
        <Rect x="116" y="91" width="26" height="14" rx="3" fill="#22506B" />
        <Rect x="138" y="86" width="46" height="24" rx="3" fill="#F7B955" />
        <Rect x="178" y="81" width="56" height="34" rx="4" fill="#E9765B" />
        <Rect x="228" y="77" width="12" height="42" rx="4" fill="#22506B" />
      </G>
      <Circle cx="180" cy="112" r="7" fill="#22506B" />
    </>
  );
}
