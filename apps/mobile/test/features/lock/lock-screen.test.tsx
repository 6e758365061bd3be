import { buildEntry } from '@cbt/core/test/builders';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import {
  queryLockScreen,
  relockApp,
  renderLockedApp,
  renderUnlockedApp,
  unlockApp,
} from './render-with-lock';
import { PROMPT_DELAY_MS } from '../../../src/features/lock/use-unlock';
import { replayAppStatuses } from '../../support/app-status';
import { advanceTime, applyChange, enterText, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

const entry = buildEntry();

describe('locking', () => {
  it('happens as soon as the app is in the background', async () => {
    const { fakes } = await renderUnlockedApp();

    await replayAppStatuses(fakes, 'inactive', 'background');

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  it('does not happen when the app is only inactive', async () => {
    const { fakes } = await renderUnlockedApp();

    await replayAppStatuses(fakes, 'inactive', 'active');

    expect(queryLockScreen()).toBeNull();
  });

  it('does not happen with the lock off', async () => {
    const { fakes } = await renderApp();

    await replayAppStatuses(fakes, 'background', 'active');

    expect(queryLockScreen()).toBeNull();
  });
});

describe('the lock screen', () => {
  it('covers a deep link at a cold start', async () => {
    await renderLockedApp({ url: `/entry/${entry.id}`, records: { entries: [entry] } });

    expect(screen.getByText(entry.situation, { hidden: true })).not.toBeVisible();
  });

  it('covers a deep link that arrives during Panic help', async () => {
    await renderLockedApp({ url: '/panic', records: { entries: [entry] } });

    await applyChange(() => router.navigate(`/entry/${entry.id}`));

    expect(screen.getByText(entry.situation, { hidden: true })).not.toBeVisible();
  });

  it('hides an open sheet from screen readers', async () => {
    const { fakes } = await renderUnlockedApp({ url: '/settings' });
    await pressButton('Delete all data');

    await relockApp(fakes);

    expect(screen.queryByRole('button', { name: 'Delete everything' })).toBeNull();
  });

  it('takes Android Back', async () => {
    const { fakes } = await renderLockedApp({ url: '/terms' });

    expect(fakes.backButton.emitPress()).toBe(true);
  });

  it('keeps a sheet open beneath it through Panic help and Android Back', async () => {
    const { fakes } = await renderUnlockedApp({ url: '/settings' });
    await pressButton('Delete all data');
    await relockApp(fakes);
    await pressButton('Panic help');
    await applyChange(router.back);

    await applyChange(fakes.backButton.emitPress);
    await unlockApp(fakes);

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeOnTheScreen();
  });

  it('dismisses the keyboard', async () => {
    const { fakes } = await renderUnlockedApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await relockApp(fakes);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('keeps the text being written through a failed unlock', async () => {
    const { fakes } = await renderUnlockedApp({ url: '/chat/new' });
    await enterText('Message', 'Half a thought');

    await relockApp(fakes);
    await unlockApp(fakes);

    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  });
});

describe('the unlock prompt', () => {
  it.each(['inactive', 'background'] as const)(
    'does not loop when it makes the app %s',
    async (appStatus) => {
      const { fakes } = await renderLockedApp();

      await replayAppStatuses(fakes, appStatus, 'active');
      await advanceTime(PROMPT_DELAY_MS);

      expect(fakes.authenticator.promptCount).toBe(1);
    },
  );

  it('appears by itself on a return to the app', async () => {
    const { fakes } = await renderUnlockedApp();
    fakes.authenticator.result = 'success';

    await relockApp(fakes);

    expect(queryLockScreen()).toBeNull();
  });

  it('accepts the passcode after all fingerprints are removed', async () => {
    const { fakes } = await renderLockedApp();
    fakes.authenticator.availability = 'not-enrolled';

    await unlockApp(fakes);

    expect(queryLockScreen()).toBeNull();
  });

  it('lets in someone whose phone has no credentials left', async () => {
    const { fakes } = await renderLockedApp();
    fakes.authenticator.result = 'no-credentials';

    await pressButton('Unlock');

    expect(queryLockScreen()).toBeNull();
  });

  it('leaves the app locked when it throws', async () => {
    const { fakes } = await renderLockedApp();
    jest
      .spyOn(fakes.authenticator, 'authenticateUser')
      .mockRejectedValue(new Error('Sensor fault'));

    await pressButton('Unlock');

    expect(screen.getByText(/That didn’t unlock it/)).toBeOnTheScreen();
  });
});

describe('Panic help with the lock on', () => {
  it('is never covered by a prompt', async () => {
    const { fakes } = await renderLockedApp({ url: '/panic' });

    await relockApp(fakes);

    expect(fakes.authenticator.promptCount).toBe(0);
  });

  it('opens without a prompt from a shortcut that resumes the app', async () => {
    const { fakes } = await renderUnlockedApp();
    const { promptCount } = fakes.authenticator;
    await replayAppStatuses(fakes, 'background', 'active');

    await applyChange(() => fakes.shortcuts.emitTap('panic-help'));
    await advanceTime(PROMPT_DELAY_MS);

    expect(fakes.authenticator.promptCount).toBe(promptCount);
  });

  it('returns to the lock', async () => {
    await renderLockedApp();
    await pressButton('Panic help');

    await pressButton(/^Close/);

    expect(queryLockScreen()).toBeOnTheScreen();
  });
});
