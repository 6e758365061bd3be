import { isBlank } from '../common';
import type { AnswerStep, Exercise, Step } from '../exercises';
import type { PracticeSession, SessionAnswer } from './practice-session';

/** Applies to each answer and to the note. Longer text is stored, but cannot be submitted. */
export const MAX_SESSION_TEXT_LENGTH = 4000;

/** Returns the message to show beside an answer or a note that cannot be submitted. */
export function validateSessionText(text: string): string | undefined {
  if (text.length <= MAX_SESSION_TEXT_LENGTH) return undefined;
  const limit = MAX_SESSION_TEXT_LENGTH.toLocaleString('en-GB');
  return `Shorten this to ${limit} characters to carry on. Nothing has been cut.`;
}

export function getAnswerText(answers: readonly SessionAnswer[], step: AnswerStep): string {
  return answers.find((answer) => answer.answerId === step.answerId)?.text ?? '';
}

/** Returns `undefined` if `step` quotes nothing or the user skipped that answer. */
export function findQuotedAnswer(
  answers: readonly SessionAnswer[],
  step: Step,
): SessionAnswer | undefined {
  return omitBlankAnswers(answers).find((answer) => answer.answerId === step.quotedAnswerId);
}

/** Returns the answers in step order, with `text` as the answer to `step`. Empty text removes it. */
export function setAnswer(
  exercise: Exercise,
  answers: readonly SessionAnswer[],
  { answerId, label }: AnswerStep,
  text: string,
): SessionAnswer[] {
  const otherAnswers = answers.filter((answer) => answer.answerId !== answerId);
  if (text === '') return otherAnswers;
  const answerIds = exercise.steps.flatMap((step) => ('answerId' in step ? step.answerId : []));
  return [...otherAnswers, { answerId, label, text }].sort(
    (first, second) => answerIds.indexOf(first.answerId) - answerIds.indexOf(second.answerId),
  );
}

export function omitBlankAnswers(answers: readonly SessionAnswer[]): SessionAnswer[] {
  return answers.filter((answer) => !isBlank(answer.text));
}

/** Lists everything that the user wrote or chose: the answers, then the note. */
export function listSessionTexts({ answers, note = '' }: PracticeSession): SessionAnswer[] {
  return omitBlankAnswers([...answers, { answerId: 'session-note', label: 'Note', text: note }]);
}
