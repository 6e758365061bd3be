import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes/create-fake-services';
import { PROMPT_DELAY_MS } from '../../../src/features/lock/use-unlock';
import { replayAppStatuses } from '../../support/app-status';
import { advanceTime, pressButton } from '../../support/interactions';
import { renderApp, type RenderAppOptions } from '../../support/render-app';

export function queryLockScreen() {
  return screen.queryByText('Your journal is locked');
}

/** Starts the app with the lock on, and fails the automatic prompt. */
export async function renderLockedApp(options: RenderAppOptions = {}) {
  const app = await renderApp({ ...options, settings: { appLock: true, ...options.settings } });
  app.fakes.authenticator.result = 'failed';
  await advanceTime(PROMPT_DELAY_MS);
  return app;
}

/** Passes one prompt. Later prompts fail again. */
export async function unlockApp({ authenticator }: FakeServices) {
  authenticator.result = 'success';
  await pressButton('Unlock');
  authenticator.result = 'failed';
}

export async function renderUnlockedApp(options?: RenderAppOptions) {
  const app = await renderLockedApp(options);
  await unlockApp(app.fakes);
  return app;
}

export async function relockApp(fakes: FakeServices) {
  await replayAppStatuses(fakes, 'background', 'active');
  await advanceTime(PROMPT_DELAY_MS);
}
