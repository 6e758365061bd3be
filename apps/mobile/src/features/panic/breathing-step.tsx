import {
  calculateBreathingState,
  calculateCycleSeconds,
  PANIC_PATTERN,
  type BreathingPhase,
} from '@cbt/core';
import { useEffect, type ReactElement } from 'react';

import { BreathingPacer } from '../../components/breathing-pacer';
import { useStopwatch } from '../../components/use-stopwatch';
import { Column, layoutStyles } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsCrisisSheetOpen } from '../crisis/crisis-sheet-provider';

const RESERVED_HEIGHT = 384;

const phaseHints: Record<BreathingPhase, string> = {
  in: 'Gently, through your nose.',
  hold: 'Softly, without straining.',
  out: 'Slowly, through your mouth.',
  holdAfterExhale: 'Softly, without straining.',
};

const reassurances = [
  'This feeling will peak and pass.',
  'You don’t have to fight it.',
  'Let your shoulders drop.',
  'Small breaths are fine too.',
  'Stay as long as you like.',
];

export function BreathingStep(): ReactElement {
  const { elapsedMs, isPaused, pause, resume } = useStopwatch();
  const isCrisisSheetOpen = useIsCrisisSheetOpen();
  const { phase } = calculateBreathingState(PANIC_PATTERN, elapsedMs);
  const cycleIndex = Math.floor(elapsedMs / 1000 / calculateCycleSeconds(PANIC_PATTERN));

  // Phase announcements would interrupt a screen reader that is reading the sheet.
  useEffect(() => {
    if (isCrisisSheetOpen) pause();
    else resume();
  }, [isCrisisSheetOpen, pause, resume]);

  return (
    <>
      <Column gap="sm" justify="center" style={layoutStyles.grow}>
        <BreathingPacer
          pattern={PANIC_PATTERN}
          elapsedMs={elapsedMs}
          isPaused={isPaused}
          reservedHeight={RESERVED_HEIGHT}
        />
        <Text variant="lead" color="textSecondary" align="center">
          {`${phaseHints[phase]}\n${reassurances[cycleIndex % reassurances.length]}`}
        </Text>
      </Column>
      <Text variant="caption" color="textSecondary" align="center">
        {'New chest pain, or unlike your usual panic?\nCall emergency services.'}
      </Text>
    </>
  );
}
