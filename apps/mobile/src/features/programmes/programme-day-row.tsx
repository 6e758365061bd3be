import { findExercise, type ProgrammeDay, type ProgrammeStatus } from '@cbt/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { openProgrammeDay } from './programme-navigation';
import { DayMarker } from '../../components/day-marker';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface ProgrammeDayRowProps {
  status: ProgrammeStatus;
  day: ProgrammeDay;
  dayIndex: number;
}

export function ProgrammeDayRow({ status, day, dayIndex }: ProgrammeDayRowProps): ReactElement {
  const isComplete = status.completedDayIndexes.has(dayIndex);
  const exercise = findExercise(day.exerciseId);
  return (
    <Touchable
      aria-label={`Day ${dayIndex + 1}, ${day.title}${isComplete ? ', done' : ''}`}
      onPress={() => openProgrammeDay(status.programme.focusArea, dayIndex)}
      style={styles.row}
    >
      <DayMarker isDone={isComplete} isCurrent={dayIndex === status.nextDay?.dayIndex}>
        <Text variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {dayIndex + 1}
        </Text>
      </DayMarker>
      <Column fill>
        <Text variant="bodyStrong">{day.title}</Text>
        {exercise && (
          <Text variant="caption" color="textSecondary">
            {`${exercise.title} · ${exercise.minutes}\u00a0min`}
          </Text>
        )}
      </Column>
      <Icon icon={ChevronRight} color="textSecondary" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
