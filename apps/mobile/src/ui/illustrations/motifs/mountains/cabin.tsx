import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Stroke } from '../../shapes';

export function Cabin(): ReactElement {
  return (
    <>
      <Rect x="204" y="90" width="15" height="36" fill="#572B40" />
      <Stroke d="M212 80q-10-10 0-18t2-18" color="#fff" width={5} />
      <Path d="M128 140l52-44l52 44v60h-104z" fill="#AC535D" />
      <Stroke d="M116 146l64-54l64 54" color="#572B40" width={11} />
      <Rect x="146" y="156" width="26" height="44" rx="4" fill="#572B40" />
      <Rect x="188" y="154" width="28" height="24" rx="4" fill="#FFD98A" />
      <Circle cx="180" cy="128" r="8" fill="#FFD98A" />
    </>
  );
}
