import { findQuotedAnswer } from '@cbt/core';
import type { PropsWithChildren, ReactElement } from 'react';

import { AnswerQuote } from './answer-quote';
import type { StepPageProps } from './step-page-props';
import { categoryTones } from '../../../components/category-tones';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { PageHeading } from '../page-heading';

/** A timed step puts its quote last, so that the body is in view while the timer runs. */
export function StepInstruction({
  player,
  step,
  children,
}: PropsWithChildren<StepPageProps>): ReactElement {
  const quotedAnswer = findQuotedAnswer(player.session.answers, step);
  const tone = categoryTones[player.exercise.category];
  const isTimed = 'seconds' in step;
  const align = isTimed ? 'center' : 'left';
  const quote = quotedAnswer && <AnswerQuote answer={quotedAnswer} tone={tone} align={align} />;
  return (
    <Column gap="md">
      <PageHeading variant={isTimed ? 'heading' : 'title'} align={align}>
        {step.title}
      </PageHeading>
      {children}
      {!isTimed && quote}
      <Text variant="lead" align={align}>
        {step.body}
      </Text>
      {isTimed && quote}
    </Column>
  );
}
