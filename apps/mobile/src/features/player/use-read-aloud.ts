import type { Step } from '@cbt/core';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../services/services';
import { useAppStatus } from '../../services/use-device-state';
import { useSettings } from '../../storage/settings';
import { useIsScreenUncovered } from '../crisis/use-is-screen-uncovered';

/** Takes only the step, so that the user's answers cannot reach the voice. */
export function getSpokenInstruction(step: Step): string {
  const title = /[.?][”’]?$/.test(step.title) ? step.title : `${step.title}.`;
  const instruction = `${title} ${step.body}`;
  if (step.kind === 'choice') return `${instruction} ${step.options.join('. ')}.`;
  if (step.kind === 'text') return `${instruction} Tap Next when you’re ready.`;
  return instruction;
}

/**
 * Speaks `text` while read-aloud is on and the screen is in view. `onDone` is called only if the
 * voice reaches the end.
 */
export function useReadAloud(text: string | undefined, onDone?: () => void): void {
  const { speech } = useServices();
  const { readAloud } = useSettings();
  const isUncovered = useIsScreenUncovered();
  const isInBackground = useAppStatus() === 'background';
  const canSpeak = readAloud && isUncovered && !isInBackground;
  const handleDone = useEffectEvent(() => onDone?.());

  useEffect(() => {
    if (!canSpeak || text === undefined) return;
    let isCurrent = true;
    speech.speakText(text, () => {
      if (isCurrent) handleDone();
    });
    return () => {
      isCurrent = false;
      speech.stopSpeaking();
    };
  }, [speech, canSpeak, text]);
}
