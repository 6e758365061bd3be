import { getAnswerText } from '@cbt/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StepInstruction } from './step-instruction';
import type { StepPageProps } from './step-page-props';
import { TouchableCard } from '../../../ui/card';
import { layoutStyles, Row } from '../../../ui/layout';
import { SelectionMark } from '../../../ui/selection-mark';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import { PlayerFrame } from '../player-frame';
import { ExerciseCaption } from '../player-pictures';
import { getSpokenInstruction, useReadAloud } from '../use-read-aloud';

// More options than this share rows, so that none is hidden below the footer.
const MAX_SINGLE_COLUMN_OPTIONS = 6;

export function ChoiceStepPage({ player, step }: StepPageProps<'choice'>): ReactElement {
  const colors = useColors();
  const selectedOption = getAnswerText(player.session.answers, step);
  const minWidth = step.options.length > MAX_SINGLE_COLUMN_OPTIONS ? '48%' : '100%';
  useReadAloud(getSpokenInstruction(step));
  return (
    <PlayerFrame player={player}>
      <ExerciseCaption exercise={player.exercise} />
      <StepInstruction player={player} step={step} />
      <Row wrap role="radiogroup" aria-label={step.label} align="stretch" gap="sm">
        {step.options.map((option) => {
          const isSelected = option === selectedOption;
          return (
            <TouchableCard
              key={option}
              role="radio"
              aria-checked={isSelected}
              haptic="selection"
              onPress={() => player.answerStep(step, option)}
              style={[
                styles.option,
                { minWidth, borderColor: isSelected ? colors.primary : colors.surface },
              ]}
            >
              <Text style={layoutStyles.shrink}>{option}</Text>
              <SelectionMark isSelected={isSelected} />
            </TouchableCard>
          );
        })}
      </Row>
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: 50,
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.field,
    borderWidth: 2,
  },
});
