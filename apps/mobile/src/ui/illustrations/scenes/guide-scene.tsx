import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Sparkle, Stroke } from '../shapes';
import { Sky } from '../sky';

export function GuideScene(): ReactElement {
  return (
    <>
      <Sky top="#E2DCF6" horizon="#F7EDE6" />
      <Circle cx="180" cy="120" r="88" fill="#fff" opacity="0.5" />
      <Path d="M0 206q90-26 190-6t170-10v50H0z" fill="#C9C0F5" />
      <Path
        d="M128 58h70q22 0 22 22v26q0 22-22 22h-54l-24 20v-22q-14-6-14-20v-26q0-22 22-22z"
        fill="#4B4591"
      />
      <Stroke d="M130 94q6-22 18-10t-4 18t8-16t14 12t10-8t22 4" color="#fff" width={3} />
      <Path
        d="M186 118h50q20 0 20 20v18q0 14-12 19v19l-22-18h-36q-20 0-20-20v-18q0-20 20-20z"
        fill="#2C8079"
      />
      <Stroke d="M186 140h50M186 155h30" color="#fff" width={4} />
      <Sparkle x={244} y={76} scale={1.4} color="#F7B955" />
      <Sparkle x={122} y={174} scale={0.9} color="#F7B955" />
    </>
  );
}
