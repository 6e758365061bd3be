import { getAnswerText, validateSessionText } from '@cbt/core';
import type { ReactElement } from 'react';

import { StepInstruction } from './step-instruction';
import type { StepPageProps } from './step-page-props';
import { PlayerFrame } from '../player-frame';
import { ExerciseCaption } from '../player-pictures';
import { SessionTextField } from '../session-text-field';
import { getSpokenInstruction, useReadAloud } from '../use-read-aloud';

export function InputStepPage({ player, step }: StepPageProps<'input'>): ReactElement {
  const answerText = getAnswerText(player.session.answers, step);
  useReadAloud(getSpokenInstruction(step));
  return (
    <PlayerFrame player={player} isTextOverLimit={validateSessionText(answerText) !== undefined}>
      <ExerciseCaption exercise={player.exercise} />
      <StepInstruction player={player} step={step} />
      <SessionTextField
        label={step.label}
        placeholder={`For example: ${step.placeholder}`}
        minLines={4}
        value={answerText}
        onChangeText={(text) => player.answerStep(step, text)}
      />
    </PlayerFrame>
  );
}
