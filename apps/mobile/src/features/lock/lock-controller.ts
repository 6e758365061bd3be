import { shouldRelock } from '@cbt/core';

import type { AppStatus, AuthenticationResult } from '../../services/device';
import { createObservable, waitUntil, type Observable } from '../../services/observable';
import type { Services } from '../../services/services';

/** `prompted` is locked too: the automatic prompt has been shown, and is not shown again. */
type LockStatus = 'locked' | 'prompted' | 'unlocked';

export interface LockController {
  /** Changes whether or not the lock is enabled. */
  status: Observable<LockStatus>;
  isLocked: () => boolean;
  /** Unlocks unless the result is `failed`, so a phone with no credentials locks nobody out. */
  authenticateUser: (promptText: string) => Promise<AuthenticationResult>;
  handleAppStatus: (appStatus: AppStatus) => void;
  /** Keeps the app unlocked behind system UI, until `graceMs` after `openSystemUi` settles. */
  suppressRelock: <Result>(
    openSystemUi: () => Promise<Result>,
    graceMs?: number,
  ) => Promise<Result>;
  waitUntilUnlocked: () => Promise<void>;
}

export function createLockController(
  { authenticator, clock }: Services,
  isLockEnabled: () => boolean,
): LockController {
  const status = createObservable<LockStatus>('locked');
  let backgroundedAt: Date | undefined;
  let suppressedUntilMs = 0;

  function isLocked(): boolean {
    return isLockEnabled() && status.getValue() !== 'unlocked';
  }

  async function suppressRelock<Result>(
    openSystemUi: () => Promise<Result>,
    graceMs = 0,
  ): Promise<Result> {
    suppressedUntilMs = Infinity;
    try {
      return await openSystemUi();
    } finally {
      // A return to the app may have ended the suppression already.
      suppressedUntilMs = Math.min(suppressedUntilMs, clock.now().getTime() + graceMs);
    }
  }

  async function authenticateUser(promptText: string): Promise<AuthenticationResult> {
    if (status.getValue() === 'locked') status.setValue('prompted');
    try {
      const result = await suppressRelock(() => authenticator.authenticateUser(promptText));
      if (result !== 'failed') status.setValue('unlocked');
      return result;
    } catch {
      return 'failed';
    }
  }

  function handleAppStatus(appStatus: AppStatus): void {
    const now = clock.now();
    const change = { appStatus, backgroundedAt, isSystemUiOpen: now.getTime() < suppressedUntilMs };
    if (status.getValue() === 'unlocked' && shouldRelock(change, now)) status.setValue('locked');

    if (appStatus === 'background') {
      backgroundedAt ??= now;
    } else if (appStatus === 'active' && backgroundedAt) {
      backgroundedAt = undefined;
      suppressedUntilMs = 0;
    }
  }

  async function waitUntilUnlocked(): Promise<void> {
    await waitUntil(status, () => !isLocked());
  }

  return { status, isLocked, authenticateUser, handleAppStatus, suppressRelock, waitUntilUnlocked };
}
