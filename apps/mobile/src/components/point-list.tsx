import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { SummaryRow } from './summary-row';
import { ListGroup } from '../ui/list-group';
import type { Tone } from '../ui/palettes';

export interface Point {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  text: string;
}

export function PointList({ points }: { points: readonly Point[] }): ReactElement {
  return (
    <ListGroup>
      {points.map(({ text, ...point }) => (
        <SummaryRow key={point.title} subtitle={text} {...point} />
      ))}
    </ListGroup>
  );
}
