import { formatCount, formatMoodChange, type HelpfulExercise } from '@cbt/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ExerciseCard } from '../../components/exercise-card';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { radii, spacing } from '../../ui/tokens';

// The text does not scale, so that the exercise's title keeps its width on a narrow screen.
function MoodChangeBadge({ moodChange }: { moodChange: number }): ReactElement {
  return (
    <Card tone="green" style={styles.badge}>
      <Text variant="bodyStrong" color="green" maxFontSizeMultiplier={1}>
        {formatMoodChange(moodChange)}
      </Text>
      <Text variant="footnote" color="green" maxFontSizeMultiplier={1}>
        mood
      </Text>
    </Card>
  );
}

export function HelpfulExercises({
  exercises,
}: {
  exercises: HelpfulExercise[];
}): ReactElement | null {
  if (exercises.length === 0) return null;
  return (
    <>
      <Text variant="heading" style={styles.heading}>
        What helps you most
      </Text>
      {exercises.map(({ exercise, moodChange, sampleSize }) => (
        <ExerciseCard
          key={exercise.id}
          exercise={exercise}
          destination="detail"
          subtitle={formatCount(sampleSize, 'rated session')}
          accessory={{
            label: `Mood ${formatMoodChange(moodChange)}`,
            element: <MoodChangeBadge moodChange={moodChange} />,
          }}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
  badge: { alignItems: 'center', gap: 0, padding: spacing.sm, borderRadius: radii.picture },
});
