import {
  findExercise,
  formatSessionTime,
  getSessionTitle,
  listSessionTexts,
  PANIC_HELP_ID,
  type PracticeSession,
} from '@cbt/core';
import Feather from 'lucide-react-native/icons/feather';
import Play from 'lucide-react-native/icons/play';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AnswerList } from './answer-list';
import { SessionPicture } from './session-picture';
import { RatingFigures } from './session-ratings';
import { ExerciseCard } from '../../components/exercise-card';
import { useOpenExercise } from '../../components/navigation';
import { useToday } from '../../services/use-clock';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Header } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { GroupTitle } from '../../ui/list-group';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { radii } from '../../ui/tokens';

interface SessionDetailsProps {
  session: PracticeSession;
  onDelete: () => void;
}

function RecoverySuggestion(): ReactElement | null {
  const exercise = findExercise('pan-after-an-attack');
  if (!exercise) return null;
  return (
    <Column gap="sm">
      <GroupTitle>For afterwards</GroupTitle>
      <ExerciseCard exercise={exercise} destination="player" />
    </Column>
  );
}

export function SessionDetails({ session, onDelete }: SessionDetailsProps): ReactElement {
  const openExercise = useOpenExercise();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const time = formatSessionTime(session, useToday());
  const exercise = findExercise(session.exerciseId);
  const texts = listSessionTexts(session);
  const deleteButton = (
    <IconButton icon={Trash2} label="Delete session" onPress={() => setIsConfirmingDelete(true)} />
  );

  return (
    <Screen
      header={<Header title="Session" actions={deleteButton} />}
      footer={
        exercise && (
          <Button
            label={session.finishedAt ? 'Do it again' : 'Resume'}
            icon={Play}
            onPress={() => openExercise(exercise, 'player')}
          />
        )
      }
    >
      <SessionPicture exerciseId={session.exerciseId} style={styles.picture} />
      <Column gap="xs">
        <Text variant="title">{getSessionTitle(session)}</Text>
        <Text color="textSecondary">{session.finishedAt ? time : `In progress · ${time}`}</Text>
      </Column>
      <RatingFigures session={session} />
      {texts.length > 0 && <AnswerList answers={texts} />}
      {texts.length === 0 && exercise && (
        <Notice
          icon={Feather}
          title="Nothing written down"
          message="Answers and notes are always optional."
        />
      )}
      {session.exerciseId === PANIC_HELP_ID && <RecoverySuggestion />}
      <Dialog
        isOpen={isConfirmingDelete}
        isDestructive
        title="Delete this session?"
        message="Its ratings, answers and note will be gone for good."
        confirmLabel="Delete"
        onConfirm={onDelete}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { aspectRatio: 1.9, borderRadius: radii.card } });
