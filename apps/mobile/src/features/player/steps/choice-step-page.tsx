import { getAnswerText } from '@cbt/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StepInstruction } from './step-instruction';
import type { StepPageProps } from './step-page-props';
import { TouchableCard } from '../../../ui/card';
import { Column, layoutStyles } from '../../../ui/layout';
import { SelectionMark } from '../../../ui/selection-mark';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import { PlayerFrame } from '../player-frame';
import { ExerciseCaption } from '../player-pictures';
import { getSpokenInstruction, useReadAloud } from '../use-read-aloud';

export function ChoiceStepPage({ player, step }: StepPageProps<'choice'>): ReactElement {
  const colors = useColors();
  const selectedOption = getAnswerText(player.session.answers, step);
  useReadAloud(getSpokenInstruction(step));
  return (
    <PlayerFrame player={player}>
      <ExerciseCaption exercise={player.exercise} />
      <StepInstruction player={player} step={step} />
      <Column role="radiogroup" aria-label={step.label} gap="sm">
        {step.options.map((option) => {
          const isSelected = option === selectedOption;
          return (
            <TouchableCard
              key={option}
              role="radio"
              aria-checked={isSelected}
              haptic="selection"
              onPress={() => player.answerStep(step, option)}
              style={[styles.option, { borderColor: isSelected ? colors.primary : colors.surface }]}
            >
              <Text style={layoutStyles.fill}>{option}</Text>
              <SelectionMark isSelected={isSelected} />
            </TouchableCard>
          );
        })}
      </Column>
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.field,
    borderWidth: 2,
  },
});
