import {
  findDistortion,
  formatEmotionName,
  getProgressPeriod,
  type ProgressSummary,
} from '@cbt/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatEntryCount } from './chart-labels';
import { FigureCard } from './figure-card';
import { getEmotionTone } from '../../components/emotion-tones';
import { Meter } from '../../components/meter';
import { useToday } from '../../services/use-clock';
import { Icon } from '../../ui/icon';
import { Column, layoutStyles, Row } from '../../ui/layout';
import { getToneColors, type Tone } from '../../ui/palettes';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface FrequencyRow {
  label: string;
  entryCount: number;
  tone: Tone;
  /** The route parameter that selects these entries. */
  filter: { emotion: string } | { distortion: string };
}

interface FrequencyCardProps {
  title: string;
  rows: FrequencyRow[];
  totalEntryCount: number;
}

// Larger text would break "Overgeneralising" on a narrow screen.
const MAX_FONT_SCALE = 1.6;

function FrequencyCard({ title, rows, totalEntryCount }: FrequencyCardProps): ReactElement | null {
  const { startDate } = getProgressPeriod(useToday());
  if (rows.length === 0) return null;
  return (
    <FigureCard title={title} subtitle={`Out of ${formatEntryCount(totalEntryCount)}`}>
      <Column gap="xs">
        {rows.map(({ label, entryCount, tone, filter }) => (
          <Touchable
            key={label}
            aria-label={`${label}, ${formatEntryCount(entryCount)}`}
            onPress={() =>
              router.navigate({ pathname: '/entries', params: { ...filter, from: startDate } })
            }
            style={styles.row}
          >
            <Row gap="xs">
              <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={layoutStyles.fill}>
                {label}
              </Text>
              <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {entryCount}
              </Text>
              <Icon icon={ChevronRight} color="textSecondary" size={18} />
            </Row>
            <Meter color={getToneColors(tone).foreground} ratio={entryCount / totalEntryCount} />
          </Touchable>
        ))}
      </Column>
    </FigureCard>
  );
}

export function FrequentEmotions({ summary }: { summary: ProgressSummary }): ReactElement {
  const rows = summary.frequentEmotions.map<FrequencyRow>(({ tag, entryCount }) => ({
    label: formatEmotionName(tag),
    entryCount,
    tone: getEmotionTone(tag),
    filter: { emotion: tag },
  }));
  return (
    <FrequencyCard
      title="Most frequent emotions"
      rows={rows}
      totalEntryCount={summary.entryCount}
    />
  );
}

export function FrequentDistortions({ summary }: { summary: ProgressSummary }): ReactElement {
  const rows = summary.frequentDistortions.map<FrequencyRow>(({ tag, entryCount }) => ({
    label: findDistortion(tag)?.title ?? tag,
    entryCount,
    tone: 'primary',
    filter: { distortion: tag },
  }));
  return (
    <FrequencyCard
      title="Most frequent thinking patterns"
      rows={rows}
      totalEntryCount={summary.entryCount}
    />
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_SIZE, gap: spacing.xs } });
