import type { Exercise, PracticeSession } from '@cbt/core';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { RestartButton } from './restart-button';
import { useOpenExercise } from '../../components/navigation';
import { confirmWrite } from '../../components/save-failure';
import { deletePracticeSession } from '../../storage/sessions';
import { useStorage } from '../../storage/storage-provider';
import { Button } from '../../ui/button';
import { layoutStyles, Row } from '../../ui/layout';

interface StartActionsProps {
  exercise: Exercise;
  unfinishedSession: PracticeSession | undefined;
}

export function StartActions({ exercise, unfinishedSession }: StartActionsProps): ReactElement {
  const storage = useStorage();
  const openExercise = useOpenExercise();
  const openPlayer = (): void => openExercise(exercise, 'player');

  async function restartExercise(sessionId: string): Promise<void> {
    if (await confirmWrite(deletePracticeSession(storage, sessionId))) openPlayer();
  }

  return (
    <Row wrap gap="sm">
      {unfinishedSession && (
        <RestartButton
          session={unfinishedSession}
          onRestart={() => void restartExercise(unfinishedSession.id)}
        />
      )}
      <Button
        label={unfinishedSession ? 'Resume' : 'Start'}
        icon={Play}
        onPress={openPlayer}
        style={layoutStyles.grow}
      />
    </Row>
  );
}
