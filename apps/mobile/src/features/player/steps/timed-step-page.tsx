import { findQuotedAnswer } from '@cbt/core';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CountdownStatus, formatDuration } from './countdown-status';
import { StepInstruction } from './step-instruction';
import type { StepPageProps } from './step-page-props';
import { useTimedStepCues } from './use-timed-step-cues';
import { BreathingPacer } from '../../../components/breathing-pacer';
import { useKeepAwake } from '../../../services/use-keep-awake';
import { IconButton } from '../../../ui/icon-button';
import { Column, layoutStyles } from '../../../ui/layout';
import { Tag } from '../../../ui/tag';
import { BUTTON_HEIGHT, spacing } from '../../../ui/tokens';
import { useIsLocked } from '../../lock/use-is-locked';
import { PlayerFrame } from '../player-frame';
import { ProgressRing } from '../progress-ring';
import { useCountdown } from '../use-countdown';

// The window height that the bars and a typical instruction need, and that a quote adds.
const RESERVED_HEIGHT = 520;
const QUOTE_HEIGHT = 100;
const MIN_RING_SIZE = 140;
const MAX_RING_SIZE = 256;

function KeepAwake(): null {
  useKeepAwake();
  return null;
}

export function TimedStepPage({
  player,
  step,
}: StepPageProps<'timer' | 'breathing'>): ReactElement {
  const countdown = useCountdown(step.seconds);
  const { elapsedMs, remainingSeconds, isPaused, isComplete } = countdown;
  const speakBreathingCue = useTimedStepCues(step, countdown, player.showNextPage);
  const isLocked = useIsLocked();
  const hasQuote = findQuotedAnswer(player.session.answers, step) !== undefined;
  const reservedHeight = RESERVED_HEIGHT + (hasQuote ? QUOTE_HEIGHT : 0);
  const freeHeight = useWindowDimensions().height - reservedHeight;

  const pauseButton = (
    <IconButton
      icon={isPaused ? Play : Pause}
      label={isPaused ? 'Resume' : 'Pause'}
      size={BUTTON_HEIGHT}
      onPress={isPaused ? countdown.resume : countdown.pause}
    />
  );

  return (
    <PlayerFrame player={player} control={!isComplete && pauseButton}>
      {/* At other times the phone may sleep and lock, as when the user has fallen asleep. */}
      {!isPaused && <KeepAwake />}
      <Column justify="center" style={layoutStyles.grow}>
        <StepInstruction player={player} step={step}>
          {step.kind === 'breathing' && !isComplete ? (
            <Column align="center" gap="sm">
              <BreathingPacer
                pattern={step.pattern}
                elapsedMs={elapsedMs}
                isPaused={isPaused || isLocked}
                reservedHeight={reservedHeight}
                onPhaseChange={speakBreathingCue}
              />
              <Tag label={`${formatDuration(remainingSeconds)} left`} />
            </Column>
          ) : (
            <Column align="center" gap="md" style={styles.timer}>
              <ProgressRing
                exercise={player.exercise}
                size={Math.max(MIN_RING_SIZE, Math.min(MAX_RING_SIZE, freeHeight))}
                progress={1 - remainingSeconds / step.seconds}
              />
              <CountdownStatus countdown={countdown} />
            </Column>
          )}
        </StepInstruction>
      </Column>
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({ timer: { marginTop: spacing.sm } });
