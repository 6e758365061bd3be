import { MIN_SAMPLE_SIZE, type ProgressSummary } from '@cbt/core';
import Scale from 'lucide-react-native/icons/scale';
import Smile from 'lucide-react-native/icons/smile';
import Sprout from 'lucide-react-native/icons/sprout';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';

import { SummaryRow } from '../../components/summary-row';
import { ListGroup } from '../../ui/list-group';

function formatSampleSize({ sampleSize }: { sampleSize: number }): string {
  return `${sampleSize} of ${MIN_SAMPLE_SIZE}`;
}

/** Lists the figures that have too few records, in place of an empty card for each. */
export function PendingFigures({ summary }: { summary: ProgressSummary }): ReactElement | null {
  const { moodChange, checkInMood, reframing, helpfulExercises } = summary;
  const figures = [
    {
      value: moodChange.value,
      title: 'Average mood change',
      subtitle: `${formatSampleSize(moodChange)} sessions rated before and after`,
      icon: TrendingUp,
      tone: 'violet',
    },
    {
      value: checkInMood.value,
      title: 'Mood over time',
      subtitle: `${formatSampleSize(checkInMood)} check-ins`,
      icon: Smile,
      tone: 'amber',
    },
    {
      value: reframing.value,
      title: 'After you reframe',
      subtitle: `${formatSampleSize(reframing)} entries rated a second time`,
      icon: Scale,
      tone: 'blue',
    },
    {
      value: helpfulExercises[0],
      title: 'What helps you most',
      subtitle: `An exercise that lifts your mood across ${MIN_SAMPLE_SIZE} rated sessions`,
      icon: Sprout,
      tone: 'green',
    },
  ] as const;
  const pendingFigures = figures.filter(({ value }) => value === undefined);
  if (pendingFigures.length === 0) return null;

  return (
    <ListGroup title="Still to come">
      {pendingFigures.map(({ value, ...row }) => (
        <SummaryRow key={row.title} {...row} />
      ))}
    </ListGroup>
  );
}
