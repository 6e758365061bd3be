import type { ReactElement } from 'react';
import { Circle, Ellipse } from 'react-native-svg';

import { Leaf, Stroke } from '../../shapes';

export function Sunflower(): ReactElement {
  return (
    <>
      <Stroke d="M180 206v-80" color="#2F6B50" width={6} />
      <Leaf x={180} y={190} angle={-58} scale={1} color="#4E9069" />
      <Leaf x={180} y={184} angle={58} scale={1} color="#2F6B50" />
      <Ellipse cx="180" cy="96" rx="13" ry="54" fill="#F7922F" transform="rotate(0 180 96)" />
      <Ellipse cx="180" cy="96" rx="13" ry="54" fill="#F5AC2E" transform="rotate(30 180 96)" />
      <Ellipse cx="180" cy="96" rx="13" ry="54" fill="#F7922F" transform="rotate(60 180 96)" />
      <Ellipse cx="180" cy="96" rx="13" ry="54" fill="#F5AC2E" transform="rotate(90 180 96)" />
      <Ellipse cx="180" cy="96" rx="13" ry="54" fill="#F7922F" transform="rotate(120 180 96)" />
      <Ellipse cx="180" cy="96" rx="13" ry="54" fill="#F5AC2E" transform="rotate(150 180 96)" />
      <Circle cx="180" cy="96" r="24" fill="#6B3815" />
      <Circle cx="180" cy="96" r="13" fill="#8F4A1E" />
    </>
  );
}
