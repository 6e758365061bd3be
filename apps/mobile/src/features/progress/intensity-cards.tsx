import {
  formatCount,
  MAX_INTENSITY,
  MAX_RATING,
  type Figure,
  type PanicSummary,
  type RatingPair,
} from '@cbt/core';
import type { ReactElement } from 'react';

import { formatEntryCount } from './chart-labels';
import { FigureCard } from './figure-card';
import { Meter } from '../../components/meter';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

interface IntensityBarsProps {
  intensity: RatingPair;
  maximum: number;
  fractionDigits: number;
}

function IntensityBars({ intensity, maximum, fractionDigits }: IntensityBarsProps): ReactElement {
  const before = intensity.before.toFixed(fractionDigits);
  const after = intensity.after.toFixed(fractionDigits);
  return (
    <Row
      accessible
      role="img"
      aria-label={`Before: ${before} out of ${maximum}. After: ${after} out of ${maximum}`}
      gap="md"
      align="stretch"
    >
      <Column gap="sm">
        <Text variant="caption">Before</Text>
        <Text variant="caption">After</Text>
      </Column>
      <Column fill gap="sm" justify="space-around">
        <Meter isMuted color="primary" ratio={intensity.before / maximum} />
        <Meter color="primary" ratio={intensity.after / maximum} />
      </Column>
      <Column gap="sm" align="flex-end">
        <Text variant="captionStrong">{before}</Text>
        <Text variant="captionStrong">{after}</Text>
      </Column>
    </Row>
  );
}

export function ReframingCard({
  reframing,
}: {
  reframing: Figure<RatingPair>;
}): ReactElement | null {
  if (!reframing.value) return null;
  return (
    <FigureCard
      title="After you reframe"
      subtitle={`Difficult emotions, averaged over ${formatEntryCount(reframing.sampleSize)}`}
    >
      <IntensityBars intensity={reframing.value} maximum={MAX_INTENSITY} fractionDigits={0} />
    </FigureCard>
  );
}

function describePanicIntensity({ value, sampleSize }: Figure<RatingPair>): string {
  if (!value) return 'The change in intensity shows from three rated episodes.';
  // Subtracting the rounded values makes the sentence agree with the bars.
  const drop = Number(value.before.toFixed(1)) - Number(value.after.toFixed(1));
  const change = `${drop > 0 ? 'fell' : 'rose'} by ${Math.abs(drop).toFixed(1)}`;
  const sample = formatCount(sampleSize, 'rated episode');
  return `Intensity ${drop === 0 ? 'held steady' : change} on average across ${sample}.`;
}

export function PanicCard({ panic }: { panic: PanicSummary }): ReactElement | null {
  const { episodeCount, intensity } = panic;
  if (episodeCount === 0) return null;
  return (
    <FigureCard
      title="Getting through panic"
      subtitle={`${formatCount(episodeCount, 'episode')} with Panic help`}
    >
      {intensity.value && (
        <IntensityBars intensity={intensity.value} maximum={MAX_RATING} fractionDigits={1} />
      )}
      <Text variant="caption">{describePanicIntensity(intensity)}</Text>
    </FigureCard>
  );
}
