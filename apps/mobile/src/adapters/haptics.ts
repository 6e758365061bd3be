import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticCue, Haptics } from '../services/device';

async function playPulses(styles: ImpactFeedbackStyle[], intervalMs: number): Promise<void> {
  for (const [pulseIndex, style] of styles.entries()) {
    if (pulseIndex > 0) await new Promise((resolve) => setTimeout(resolve, intervalMs));
    await impactAsync(style);
  }
}

const { Light, Medium, Heavy } = ImpactFeedbackStyle;

// The breathing cues differ in count and rhythm, because many Android motors have one strength.
const cuePlayers: Record<HapticCue, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  inhale: () => playPulses([Light, Medium, Heavy], 130),
  hold: () => impactAsync(Medium),
  exhale: () => playPulses([Heavy, Light], 420),
};

export function createHaptics(): Haptics {
  return {
    playCue(cue) {
      // A cue only accompanies what is on the screen, so its failure is not reported.
      cuePlayers[cue]().catch(() => undefined);
    },
  };
}
