import type { PropsWithChildren, ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Cloud, Pine } from '../shapes';

export function MountainsLandscape({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      <Circle cx="98" cy="56" r="18" fill="#FFF8EA" />
      <Cloud x={296} y={50} scale={0.8} />
      <Path d="M-10 170l90-76l70 62l118-82l102 96v70H-10z" fill="#EDA99F" />
      <Path
        d="M268 74l24 22l-15-3l-9 10l-9-11l-20 2zM80 94l20 18l-13-2l-7 8l-7-8l-14 2z"
        fill="#FFF6F0"
      />
      <Path d="M0 178q70-36 170-14t190-12v88H0z" fill="#D98582" />
      <Path d="M0 190q90-20 190-8t170-6v64H0z" fill="#7E3F52" />
      <Pine x={56} y={200} scale={0.6} color="#572B40" />
      <Pine x={80} y={208} scale={0.45} color="#572B40" />
      <Pine x={296} y={204} scale={0.7} color="#572B40" />
      {children}
    </>
  );
}
