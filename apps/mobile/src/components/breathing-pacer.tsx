import {
  calculateBreathingState,
  type BreathingPattern,
  type BreathingPhase,
  type BreathingState,
} from '@cbt/core';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BreathingOrb } from './breathing-orb';
import { Orb } from './orb';
import type { HapticCue } from '../services/device';
import { useServices } from '../services/services';
import { useAppStatus, useReduceMotion } from '../services/use-device-state';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { ThemeContext, themes } from '../ui/theme';
import { FADE_DURATION_MS, SCREEN_MARGIN } from '../ui/tokens';
import { useHaptics } from '../ui/use-haptics';

interface BreathingPacerProps {
  pattern: BreathingPattern;
  elapsedMs: number;
  isPaused?: boolean;
  /** The window height that the rest of the screen needs. The orb shrinks to leave it free. */
  reservedHeight?: number;
  /** Called as each phase begins or resumes. `title` is its instruction, such as "Breathe in". */
  onPhaseChange?: (title: string) => void;
}

const MIN_ORB_SIZE = 150;
const MAX_ORB_SIZE = 330;

const phaseCues: Record<BreathingPhase, { title: string; haptic: HapticCue }> = {
  in: { title: 'Breathe in', haptic: 'inhale' },
  hold: { title: 'Hold', haptic: 'hold' },
  out: { title: 'Breathe out', haptic: 'exhale' },
  holdAfterExhale: { title: 'Hold', haptic: 'hold' },
};

function calculateFullness({ phase, durationMs, remainingMs }: BreathingState): number {
  if (phase === 'in') return 1 - remainingMs / durationMs;
  if (phase === 'out') return remainingMs / durationMs;
  return phase === 'hold' ? 1 : 0;
}

function useOrbSize(reservedHeight: number): number {
  const { width, height } = useWindowDimensions();
  const availableSize = Math.min(width - 2 * SCREEN_MARGIN, height - reservedHeight);
  return Math.max(MIN_ORB_SIZE, Math.min(MAX_ORB_SIZE, availableSize));
}

export function BreathingPacer({
  pattern,
  elapsedMs,
  isPaused = false,
  reservedHeight = 560,
  onPhaseChange,
}: BreathingPacerProps): ReactElement {
  const { accessibility } = useServices();
  const playCue = useHaptics();
  const reduceMotion = useReduceMotion();
  const isRunning = useAppStatus() !== 'background' && !isPaused;
  const size = useOrbSize(reservedHeight);
  const state = calculateBreathingState(pattern, elapsedMs);
  const { title, haptic } = phaseCues[state.phase];

  const signalPhase = useEffectEvent(() => {
    playCue(haptic);
    accessibility.announceText(title);
    onPhaseChange?.(title);
  });
  useEffect(() => {
    if (isRunning) signalPhase();
  }, [isRunning, state.phase]);

  return (
    <Column align="center" gap="md">
      <Column align="center" justify="center" style={{ width: size, height: size }}>
        {reduceMotion ? (
          <View style={StyleSheet.absoluteFill}>
            <Orb size={size} />
          </View>
        ) : (
          <BreathingOrb
            size={size}
            fullness={calculateFullness(isPaused ? state : { ...state, remainingMs: 0 })}
            durationMs={isPaused ? FADE_DURATION_MS : state.durationMs}
          />
        )}
        {/* The orb is pale in every theme, so the count always takes the same dark colour. */}
        <ThemeContext value={themes.panic}>
          <Text variant="figureLarge" color="onPrimary">
            {Math.ceil(state.remainingMs / 1000)}
          </Text>
        </ThemeContext>
      </Column>
      <Text variant="title" align="center">
        {isPaused ? 'Paused' : title}
      </Text>
    </Column>
  );
}
