import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Compass(): ReactElement {
  return (
    <>
      <Circle cx="180" cy="64" r="10" fill="none" stroke="#1F6560" strokeWidth="5" />
      <Circle cx="180" cy="132" r="62" fill="#1F6560" />
      <Circle cx="180" cy="132" r="51" fill="#fff" />
      <Stroke d="M180 86v7M180 171v7M134 132h7M219 132h7" color="#1F6560" width={3} />
      <G transform="rotate(28 180 132)">
        <Path d="M180 92l12 40h-24z" fill="#D95F47" />
        <Path d="M180 172l12-40h-24z" fill="#22506B" />
      </G>
      <Circle cx="180" cy="132" r="5" fill="#FFF6E6" />
    </>
  );
}
