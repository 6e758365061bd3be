import { checkInReplies, findExercise, type CheckInMood } from '@cbt/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ExercisePicture } from '../../components/exercise-picture';
import { getExercisePath } from '../../components/navigation';
import { FadeIn } from '../../ui/fade-in';
import { Illustration } from '../../ui/illustrations/illustration';
import { Divider } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { radii, spacing } from '../../ui/tokens';
import { CrisisBanner } from '../crisis/crisis-banner';

/** The one next step that fits `mood`. */
export function CheckInReply({ mood }: { mood: CheckInMood }): ReactElement {
  const { message, exerciseId, offersCrisisHelp } = checkInReplies[mood];
  const exercise = exerciseId === undefined ? undefined : findExercise(exerciseId);
  return (
    <FadeIn style={styles.reply}>
      {offersCrisisHelp ? <CrisisBanner /> : <Divider />}
      {exercise ? (
        <ListRow
          leading={<ExercisePicture exercise={exercise} style={styles.picture} />}
          title={exercise.title}
          value={`${exercise.minutes} min`}
          subtitle={message}
          onPress={() => router.navigate(getExercisePath(exercise.id, 'player'))}
        />
      ) : (
        <ListRow
          leading={<Illustration scene="journal" style={styles.picture} />}
          title="Write it down"
          subtitle={message}
          onPress={() => router.navigate('/entry/new')}
        />
      )}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  reply: { marginTop: spacing.md, marginBottom: -spacing.md },
  picture: { width: 52, height: 52, borderRadius: radii.picture },
});
