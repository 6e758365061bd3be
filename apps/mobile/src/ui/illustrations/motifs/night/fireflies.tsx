import type { ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';

export function Fireflies(): ReactElement {
  return (
    <>
      <Rect x="140" y="76" width="80" height="100" rx="22" fill="#fff" opacity="0.28" />
      <Rect x="150" y="64" width="60" height="14" rx="5" fill="#D9A566" />
      <Circle cx="164" cy="110" r="13" fill="#FFE9A0" opacity="0.35" />
      <Circle cx="164" cy="110" r="5.5" fill="#FFE9A0" />
      <Circle cx="198" cy="128" r="13" fill="#FFE9A0" opacity="0.35" />
      <Circle cx="198" cy="128" r="5.5" fill="#FFE9A0" />
      <Circle cx="170" cy="152" r="13" fill="#FFE9A0" opacity="0.35" />
      <Circle cx="170" cy="152" r="5.5" fill="#FFE9A0" />
      <Circle cx="244" cy="70" r="13" fill="#FFE9A0" opacity="0.35" />
      <Circle cx="244" cy="70" r="5.5" fill="#FFE9A0" />
      <Circle cx="114" cy="122" r="13" fill="#FFE9A0" opacity="0.35" />
      <Circle cx="114" cy="122" r="5.5" fill="#FFE9A0" />
    </>
  );
}
