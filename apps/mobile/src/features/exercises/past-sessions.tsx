import { formatCount, formatMoodChange } from '@cbt/core';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ExerciseActivity } from '../../storage/sessions';
import { Button } from '../../ui/button';
import { FadeIn } from '../../ui/fade-in';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { CARD_GAP, spacing } from '../../ui/tokens';
import { SessionCard } from '../history/session-card';

interface PastSessionsProps {
  exerciseId: string;
  activity: ExerciseActivity;
}

function openExerciseHistory(exerciseId: string): void {
  router.navigate(`/exercise/${exerciseId}/history`);
}

export function SessionCountRow({ exerciseId, activity }: PastSessionsProps): ReactElement {
  const { finishedCount, moodChange } = activity;
  return (
    <ListRow
      icon={History}
      title={finishedCount === 1 ? 'Done once' : `Done ${formatCount(finishedCount, 'time')}`}
      subtitle={
        moodChange &&
        `Mood ${formatMoodChange(moodChange.average)} across ${formatCount(moodChange.pairCount, 'rated session')}`
      }
      onPress={() => openExerciseHistory(exerciseId)}
    />
  );
}

export function PastSessions({ exerciseId, activity }: PastSessionsProps): ReactElement {
  const { finishedCount, recentSessionIds } = activity;
  return (
    <FadeIn style={styles.section}>
      <Text variant="heading">Past sessions</Text>
      {recentSessionIds.map((sessionId) => (
        <SessionCard key={sessionId} sessionId={sessionId} variant="answers" />
      ))}
      {finishedCount > recentSessionIds.length && (
        <Button
          label="See all sessions"
          variant="plain"
          size="compact"
          onPress={() => openExerciseHistory(exerciseId)}
        />
      )}
    </FadeIn>
  );
}

const styles = StyleSheet.create({ section: { gap: CARD_GAP, marginTop: spacing.sm } });
