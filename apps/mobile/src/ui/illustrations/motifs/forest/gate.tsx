import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Gate(): ReactElement {
  return (
    <>
      <Path d="M160 170h40l34 56h-108z" fill="#E9DDB0" />
      <Stroke d="M130 130h100M130 156h100M130 182h100M132 182l96-52" color="#D9A566" width={8} />
      <Rect x="114" y="102" width="16" height="98" rx="6" fill="#8F5A33" />
      <Rect x="230" y="102" width="16" height="98" rx="6" fill="#8F5A33" />
      <Stroke d="M122 104q58-80 116 0" color="#2F6B50" width={6} />
      <Circle cx="138" cy="86" r="6" fill="#E9765B" />
      <Circle cx="164" cy="68" r="6" fill="#F7B955" />
      <Circle cx="196" cy="68" r="6" fill="#E9765B" />
      <Circle cx="222" cy="86" r="6" fill="#F7B955" />
    </>
  );
}
