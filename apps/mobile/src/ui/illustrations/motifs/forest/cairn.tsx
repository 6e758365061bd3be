import type { ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';

export function Cairn(): ReactElement {
  return (
    <>
      <Ellipse cx="180" cy="184" rx="50" ry="17" fill="#3B5250" />
      <Ellipse cx="177" cy="155" rx="37" ry="14" fill="#66807A" />
      <Ellipse cx="183" cy="131" rx="26" ry="11.5" fill="#93A89D" />
      <Ellipse cx="179" cy="112" rx="15" ry="8.5" fill="#D9A566" />
    </>
  );
}
