import type { BreathingPattern } from '../exercises';

export const PANIC_PATTERN: BreathingPattern = { in: 4, hold: 2, out: 6 };

const breathingPhases = ['in', 'hold', 'out', 'holdAfterExhale'] as const;
export type BreathingPhase = (typeof breathingPhases)[number];

export interface BreathingState {
  phase: BreathingPhase;
  durationMs: number;
  remainingMs: number;
}

export function calculateCycleSeconds(pattern: BreathingPattern): number {
  return pattern.in + pattern.hold + pattern.out + (pattern.holdAfterExhale ?? 0);
}

export function calculateBreathingState(
  pattern: BreathingPattern,
  elapsedMs: number,
): BreathingState {
  let offsetMs = Math.max(0, elapsedMs) % (calculateCycleSeconds(pattern) * 1000);
  for (const phase of breathingPhases) {
    const durationMs = (pattern[phase] ?? 0) * 1000;
    if (offsetMs < durationMs) return { phase, durationMs, remainingMs: durationMs - offsetMs };
    offsetMs -= durationMs;
  }
  throw new RangeError(`elapsedMs must be finite, received ${elapsedMs}`);
}
