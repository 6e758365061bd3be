import { selectCurrentProgramme, type ProgrammeStatus } from '@cbt/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { openProgramme, openProgrammeDay } from './programme-navigation';
import { formatDayPosition, ProgrammeProgressBar } from './programme-progress-bar';
import { categoryTones } from '../../components/category-tones';
import { LoadFailureNotice } from '../../components/load-failure-notice';
import { useToday } from '../../services/use-clock';
import { useSettings } from '../../storage/settings';
import { tables } from '../../storage/tables';
import { useRecords } from '../../storage/use-records';
import { TouchableCard } from '../../ui/card';
import { Illustration } from '../../ui/illustrations/illustration';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { getToneColors } from '../../ui/palettes';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../ui/tokens';

interface StepDescription {
  title: string;
  subtitle: string;
  onPress: () => void;
}

const PICTURE_SIZE = 88;
const CARD_PADDING = 10;

function describeStep(status: ProgrammeStatus): StepDescription {
  const { programme, nextDay, hasCompletedDayToday } = status;
  const onPress = (): void => openProgramme(programme.focusArea);
  if (!nextDay) return { title: 'All seven days done', subtitle: 'Come back any time', onPress };
  if (hasCompletedDayToday)
    return { title: 'Done for today', subtitle: `Next: ${nextDay.title}`, onPress };
  return {
    title: nextDay.title,
    subtitle: formatDayPosition(nextDay.dayIndex),
    onPress: () => openProgrammeDay(programme.focusArea, nextDay.dayIndex),
  };
}

function StepCard({ status }: { status: ProgrammeStatus }): ReactElement {
  const { programme } = status;
  const { title, subtitle, onPress } = describeStep(status);
  const { foreground } = getToneColors(categoryTones[programme.focusArea]);
  return (
    <TouchableCard
      aria-label={`${programme.title}, ${title}, ${subtitle}`}
      onPress={onPress}
      style={styles.card}
    >
      <Illustration scene={programme.focusArea} style={styles.picture} />
      <Column fill gap="sm" justify="center" style={styles.details}>
        <Column>
          <Text variant="label" color={foreground} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {programme.title}
          </Text>
          <Text variant="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {subtitle}
          </Text>
        </Column>
        <ProgrammeProgressBar status={status} />
      </Column>
    </TouchableCard>
  );
}

/** Today's programme step, for Home. */
export function CurrentProgrammeCard(): ReactElement {
  const today = useToday();
  const { focusAreas } = useSettings();
  const progress = useRecords(tables.programmeProgress);
  if (progress.status === 'failed')
    return <LoadFailureNotice title="Your programme didn’t load" onRetry={progress.retry} />;
  if (!progress.data)
    return <Skeleton height={PICTURE_SIZE + 2 * CARD_PADDING} radius={radii.card} />;

  const status = selectCurrentProgramme(focusAreas, progress.data, today);
  if (status) return <StepCard status={status} />;
  return (
    <Notice
      tone="primary"
      icon={CircleCheck}
      title="You’ve finished every programme"
      message="Come back to a lesson any time."
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 14, padding: CARD_PADDING, paddingRight: spacing.lg },
  picture: { width: PICTURE_SIZE, minHeight: PICTURE_SIZE, borderRadius: radii.picture },
  details: { paddingVertical: spacing.xs },
});
