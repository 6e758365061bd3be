import { MIN_SAMPLE_SIZE, type ProgressSummary } from '@cbt/core';
import Scale from 'lucide-react-native/icons/scale';
import Smile from 'lucide-react-native/icons/smile';
import Sprout from 'lucide-react-native/icons/sprout';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';

import { FigureCard } from './figure-card';
import { IconBadge } from '../../ui/icon-badge';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

function formatSampleSize({ sampleSize }: { sampleSize: number }): string {
  return `${sampleSize} of ${MIN_SAMPLE_SIZE}`;
}

/** Lists the figures that have too few records, in place of an empty card for each. */
export function PendingFigures({ summary }: { summary: ProgressSummary }): ReactElement | null {
  const { moodChange, checkInMood, reframing, helpfulExercises } = summary;
  const figures = [
    {
      isPending: moodChange.value === undefined,
      title: 'Average mood change',
      requirement: `${formatSampleSize(moodChange)} sessions rated before and after`,
      badge: <IconBadge icon={TrendingUp} tone="violet" />,
    },
    {
      isPending: checkInMood.value === undefined,
      title: 'Mood over time',
      requirement: `${formatSampleSize(checkInMood)} check-ins`,
      badge: <IconBadge icon={Smile} tone="amber" />,
    },
    {
      isPending: reframing.value === undefined,
      title: 'After you reframe',
      requirement: `${formatSampleSize(reframing)} entries with an emotion rated again`,
      badge: <IconBadge icon={Scale} tone="blue" />,
    },
    {
      isPending: helpfulExercises.length === 0,
      title: 'What helps you most',
      requirement: `An exercise that lifts your mood over ${MIN_SAMPLE_SIZE} rated sessions`,
      badge: <IconBadge icon={Sprout} tone="green" />,
    },
  ].filter(({ isPending }) => isPending);
  if (figures.length === 0) return null;

  return (
    <FigureCard
      title="Still to come"
      subtitle="One or two records can mislead, so these wait for three"
    >
      {figures.map(({ title, requirement, badge }) => (
        <Row key={title} accessible gap="md">
          {badge}
          <Column fill>
            <Text variant="captionStrong">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {requirement}
            </Text>
          </Column>
        </Row>
      ))}
    </FigureCard>
  );
}
