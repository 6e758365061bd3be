import type { ReactElement } from 'react';
import { Path, type PathProps } from 'react-native-svg';

interface Placement {
  x: number;
  y: number;
  scale: number;
  angle?: number;
}

interface ShapeProps extends Placement {
  color: string;
}

interface StrokeProps extends Pick<PathProps, 'd' | 'opacity' | 'strokeDasharray'> {
  color: string;
  width: number;
}

function formatTransform({ x, y, scale, angle = 0 }: Placement): string {
  return `translate(${x} ${y}) rotate(${angle}) scale(${scale})`;
}

export function Stroke({ color, width, ...props }: StrokeProps): ReactElement {
  return (
    <Path
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...props}
    />
  );
}

export function Cloud(placement: Placement): ReactElement {
  return (
    <Path
      d="M-30 8a8 8 0 0 1 2-16a14 14 0 0 1 25-7a11 11 0 0 1 18 6a8.5 8.5 0 0 1 4 17z"
      transform={formatTransform(placement)}
      fill="#fff"
      opacity={0.8}
    />
  );
}

export function Pine({ color, ...placement }: ShapeProps): ReactElement {
  return (
    <Path
      d="M0-58l12 22h-6l13 19h-7l12 17h-21v10h-6v-10h-21l12-17h-7l13-19h-6z"
      transform={formatTransform(placement)}
      fill={color}
      stroke={color}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
}

export function Leaf({ color, ...placement }: ShapeProps): ReactElement {
  return (
    <Path d="M0 0q-18-22 0-48q18 26 0 48z" transform={formatTransform(placement)} fill={color} />
  );
}

export function Sparkle({ color, ...placement }: ShapeProps): ReactElement {
  return (
    <Path
      d="M0-10q1.5 8.5 10 10q-8.5 1.5-10 10q-1.5-8.5-10-10q8.5-1.5 10-10z"
      transform={formatTransform(placement)}
      fill={color}
    />
  );
}

export function Stars(): ReactElement {
  return (
    <Stroke
      d="M36 34h0.1M82 66h0.1M120 28h0.1M246 36h0.1M282 78h0.1M322 30h0.1M58 104h0.1M310 112h0.1M204 20h0.1"
      color="#fff"
      width={2.6}
      opacity="0.85"
    />
  );
}
