import { millisecondsInMinute } from 'date-fns/constants';

/** How long the app stays unlocked behind system UI that it opened, such as the share sheet. */
export const SYSTEM_UI_TIMEOUT_MS = 2 * millisecondsInMinute;

interface AppStatusChange {
  appStatus: 'active' | 'inactive' | 'background';
  /** Android reports `background` for the share sheet, pickers and permission prompts. */
  isSystemUiOpen: boolean;
  /** When the app went to the background, if it has not been active since. */
  backgroundedAt: Date | undefined;
}

/** `inactive` alone never locks: iOS reports it for Face ID and for Control Centre. */
export function shouldRelock(
  { appStatus, isSystemUiOpen, backgroundedAt }: AppStatusChange,
  now: Date,
): boolean {
  if (appStatus === 'background') return !isSystemUiOpen;
  if (!backgroundedAt) return false;
  const elapsedMs = now.getTime() - backgroundedAt.getTime();
  // A negative duration means that the clock was set back.
  return elapsedMs < 0 || elapsedMs > SYSTEM_UI_TIMEOUT_MS;
}
