import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

export function Moon(): ReactElement {
  return <Circle cx="180" cy="92" r="34" fill="#FFF3D6" />;
}
