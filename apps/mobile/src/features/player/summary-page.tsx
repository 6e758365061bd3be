import { omitBlankAnswers, validateSessionText } from '@cbt/core';
import type { ReactElement } from 'react';

import { MoodRating } from './mood-rating';
import { PageHeading } from './page-heading';
import { PlayerFrame } from './player-frame';
import { ExerciseCaption } from './player-pictures';
import { SessionTextField } from './session-text-field';
import type { Player } from './use-player';
import { useReadAloud } from './use-read-aloud';
import { Text } from '../../ui/text';
import { AnswerList } from '../history/answer-list';

export function SummaryPage({ player }: { player: Player }): ReactElement {
  const { moodAfter, note = '' } = player.session;
  const answers = omitBlankAnswers(player.session.answers);
  const hasAnswers = answers.length > 0;
  useReadAloud('That was the last step. Tap Finish when you’re ready.');

  return (
    <PlayerFrame
      player={player}
      nextLabel="Finish"
      onNext={player.finishSession}
      isTextOverLimit={validateSessionText(note) !== undefined}
    >
      <ExerciseCaption exercise={player.exercise} />
      <PageHeading>Before you go</PageHeading>
      {!hasAnswers && (
        <Text variant="lead">
          Take a moment to notice how you are. Nothing has to have changed.
        </Text>
      )}
      <MoodRating
        label="How’s your mood now?"
        value={moodAfter}
        onChange={(value) => player.updateSession({ moodAfter: value })}
      />
      {hasAnswers && <AnswerList answers={answers} />}
      <SessionTextField
        label="Note"
        placeholder="Anything you’d like to remember"
        value={note}
        onChangeText={(text) => player.updateSession({ note: text })}
      />
    </PlayerFrame>
  );
}
