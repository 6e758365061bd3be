import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { FakeServices } from '../../../dev/fakes/create-fake-services';
import type { ShortcutId } from '../../../src/services/device';
import { replayAppStatuses } from '../../support/app-status';
import { applyChange } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

function setLaunchShortcut({ shortcuts }: FakeServices, shortcutId: ShortcutId) {
  jest.spyOn(shortcuts, 'addTapListener').mockImplementationOnce((listener) => {
    listener(shortcutId);
    return () => undefined;
  });
}

describe.each([
  ['panic-help', '/panic', '/panic'],
  ['new-entry', '/entry/new', '/onboarding'],
] as const)('the %s shortcut', (shortcutId, expectedPath, expectedFirstRunPath) => {
  const configureFakes = (fakes: FakeServices) => setLaunchShortcut(fakes, shortcutId);

  it(`opens ${expectedPath} while the app runs`, async () => {
    const app = await renderApp();

    await applyChange(() => app.fakes.shortcuts.emitTap(shortcutId));

    expect(app.getPathname()).toBe(expectedPath);
  });

  it(`opens ${expectedPath} at a cold start`, async () => {
    const app = await renderApp({ configureFakes });

    expect(app.getPathname()).toBe(expectedPath);
  });

  it('has Home beneath it at a cold start', async () => {
    const app = await renderApp({ configureFakes });

    await applyChange(router.back);

    expect(app.getPathname()).toBe('/');
  });

  it(`opens ${expectedFirstRunPath} before onboarding`, async () => {
    const app = await renderApp({ configureFakes, settings: { onboarded: false } });

    expect(app.getPathname()).toBe(expectedFirstRunPath);
  });
});

describe('a tap on the reminder', () => {
  it.each([[['/settings']], [['/settings', '/terms']], [['/settings', '/terms', '/panic']]])(
    'returns to Home from %j',
    async (paths) => {
      const app = await renderApp();
      for (const path of paths) await applyChange(() => router.navigate(path));

      await applyChange(app.fakes.reminders.emitTap);

      expect(app.getPathname()).toBe('/');
    },
  );

  it('closes the screens above the tabs', async () => {
    const { fakes } = await renderApp({ url: '/terms' });

    await applyChange(fakes.reminders.emitTap);

    expect(router.canGoBack()).toBe(false);
  });

  it('opens Home at a cold start', async () => {
    await renderApp({
      configureFakes: ({ reminders }) =>
        jest.spyOn(reminders, 'addTapListener').mockImplementationOnce((listener) => {
          listener();
          return () => undefined;
        }),
    });

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('with the lock off, the app', () => {
  it('draws no private screen in the background', async () => {
    const { fakes } = await renderApp({ url: '/settings' });

    await replayAppStatuses(fakes, 'background');

    expect(screen.getByText('Free plan')).not.toBeVisible();
  });

  it('hides from the app switcher', async () => {
    const { fakes } = await renderApp();

    expect(fakes.deviceLog.isHiddenFromAppSwitcher).toBe(true);
  });

  it('deletes the exports of the previous run', async () => {
    const { fakes } = await renderApp({
      configureFakes: ({ files }) => files.sharePdf('report.pdf', 'Private'),
    });

    expect(fakes.files.sharedFiles).toEqual([]);
  });
});
