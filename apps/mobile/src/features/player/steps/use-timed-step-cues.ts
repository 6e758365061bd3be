import type { Step } from '@cbt/core';
import { useEffect, useState } from 'react';

import { useAnnouncement } from '../../../services/use-announcement';
import { useHaptics } from '../../../ui/use-haptics';
import type { Countdown } from '../use-countdown';
import { getSpokenInstruction, useReadAloud } from '../use-read-aloud';

const END_MESSAGE = 'That’s the end of this step.';

/**
 * Guides a timed step for someone whose eyes are closed: the voice reads the instruction, then any
 * breathing cues, then signals the end and calls `onEndSpoken`. Returns the function that queues a
 * breathing cue.
 */
export function useTimedStepCues(
  step: Step,
  { isPaused, isComplete }: Countdown,
  onEndSpoken: () => void,
): (cue: string) => void {
  const playCue = useHaptics();
  const [hasReadInstruction, setHasReadInstruction] = useState(false);
  const [breathingCue, setBreathingCue] = useState<string>();
  const guidance = hasReadInstruction ? breathingCue : getSpokenInstruction(step);

  useReadAloud(isPaused || isComplete ? undefined : guidance, () => setHasReadInstruction(true));
  useReadAloud(isComplete ? END_MESSAGE : undefined, onEndSpoken);
  useAnnouncement(isComplete ? END_MESSAGE : undefined);
  useEffect(() => {
    if (isComplete) playCue('success');
  }, [isComplete, playCue]);

  // A cue for a phase that began during the instruction is dropped, as it would be spoken late.
  return (cue) => setBreathingCue(hasReadInstruction ? cue : undefined);
}
