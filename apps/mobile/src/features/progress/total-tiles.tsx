import { formatMoodChange, MIN_SAMPLE_SIZE, type ProgressSummary } from '@cbt/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NO_VALUE } from './chart-labels';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

interface TileProps {
  label: string;
  value: string;
  /** What the value rests on. */
  detail: string;
}

function Tile({ label, value, detail }: TileProps): ReactElement {
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}, ${detail}`} style={styles.tile}>
      <Text variant="figure">{value}</Text>
      <Text variant="label">{label}</Text>
      <Text variant="footnote" color="textSecondary">
        {detail}
      </Text>
    </Card>
  );
}

export function TotalTiles({ summary }: { summary: ProgressSummary }): ReactElement {
  const { value, sampleSize } = summary.moodChange;
  const moodChange =
    value === undefined
      ? { value: NO_VALUE, detail: `${sampleSize} of ${MIN_SAMPLE_SIZE} rated` }
      : { value: formatMoodChange(value), detail: `from ${sampleSize} rated` };
  return (
    <Row wrap gap="sm" align="stretch">
      <Tile label="Sessions" value={String(summary.sessionCount)} detail="finished" />
      <Tile label="Mood change" {...moodChange} />
      <Tile label="Entries" value={String(summary.entryCount)} detail="saved" />
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: 0, padding: spacing.md } });
