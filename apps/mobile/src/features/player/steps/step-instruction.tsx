import { findQuotedAnswer } from '@cbt/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { StepPageProps } from './step-page-props';
import { categoryTones } from '../../../components/category-tones';
import { Card } from '../../../ui/card';
import { Column } from '../../../ui/layout';
import { getToneColors } from '../../../ui/palettes';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/tokens';
import { PageHeading } from '../page-heading';

/** The step's title, the earlier answer that it quotes, and its body. */
export function StepInstruction({ player, step }: StepPageProps): ReactElement {
  const quotedAnswer = findQuotedAnswer(player.session.answers, step);
  const tone = categoryTones[player.exercise.category];
  const isTimed = 'seconds' in step;
  const align = isTimed ? 'center' : 'left';
  return (
    <Column gap={quotedAnswer ? 'md' : 'sm'}>
      <PageHeading variant={isTimed ? 'heading' : 'title'} align={align}>
        {step.title}
      </PageHeading>
      {quotedAnswer && (
        <Card accessible tone={tone} style={styles.quote}>
          <Text variant="label" color={getToneColors(tone).foreground} align={align}>
            {quotedAnswer.label}
          </Text>
          <Text variant="quote" align={align}>
            {quotedAnswer.text.trim()}
          </Text>
        </Card>
      )}
      <Text variant="lead" align={align}>
        {step.body}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ quote: { gap: 2, paddingVertical: spacing.md } });
