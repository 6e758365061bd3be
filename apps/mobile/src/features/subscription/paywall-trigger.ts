import { findExercise, FREE_MESSAGES_PER_DAY } from '@cbt/core';

import { getExercisePath } from '../../components/navigation';

/** A `PaywallTrigger` as route parameters. A deep link can give them any value. */
export type PaywallParameters = Partial<Record<'reason' | 'exerciseId' | 'destination', string>>;

export interface TriggerDescription {
  reasonText?: string;
  successText: string;
  /** Where to continue after a purchase. Without it, the previous screen continues. */
  nextPath?: string;
}

export function describeTrigger({
  reason,
  exerciseId = '',
  destination,
}: PaywallParameters): TriggerDescription {
  if (reason === 'message') {
    return {
      reasonText: `You’ve used today’s ${FREE_MESSAGES_PER_DAY} free messages. You’ll have more tomorrow.`,
      successText: 'Your conversation is just as you left it.',
    };
  }
  if (reason === 'analysis') {
    return {
      reasonText: 'You’ve used this week’s free analysis. You’ll have another on Monday.',
      successText: 'Your entry is ready to analyse.',
    };
  }
  const exercise = findExercise(exerciseId);
  if (!exercise) return { successText: 'Everything is open to you. Take it at your own pace.' };
  return {
    reasonText: `“${exercise.title}” is part of Premium.`,
    successText: `“${exercise.title}” is ready when you are.`,
    nextPath: getExercisePath(exercise.id, destination === 'player' ? 'player' : 'detail'),
  };
}
