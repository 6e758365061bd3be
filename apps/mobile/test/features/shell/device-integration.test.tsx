import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { FakeServices } from '../../../dev/fakes/create-fake-services';
import type { ShortcutId } from '../../../src/services/device';
import { replayAppStatuses } from '../../support/app-status';
import { applyChange, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

function setLaunchShortcut({ shortcuts }: FakeServices, shortcutId: ShortcutId) {
  jest.spyOn(shortcuts, 'addTapListener').mockImplementationOnce((listener) => {
    listener(shortcutId);
    return () => undefined;
  });
}

async function renderStack(paths: string[]) {
  const app = await renderApp();
  for (const path of paths) await applyChange(() => router.navigate(path));
  return app;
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

describe('with Panic help open', () => {
  it('the panic-help shortcut returns to the pacer', async () => {
    const { fakes } = await renderApp({ url: '/panic' });
    await pressButton('Next: grounding');

    await applyChange(() => fakes.shortcuts.emitTap('panic-help'));

    expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  });

  it('the new-entry shortcut opens the editor', async () => {
    const app = await renderStack(['/panic']);

    await applyChange(() => app.fakes.shortcuts.emitTap('new-entry'));

    expect(app.getPathname()).toBe('/entry/new');
  });

  it('the new-entry shortcut leaves no pacer running beneath the editor', async () => {
    const { fakes } = await renderStack(['/panic']);

    await applyChange(() => fakes.shortcuts.emitTap('new-entry'));

    expect(screen.queryByText('Breathe in', { hidden: true })).toBeNull();
  });
});

describe('a tap on the reminder', () => {
  const stacks = [
    { paths: ['/settings'] },
    { paths: ['/settings', '/terms'] },
    { paths: ['/settings', '/panic'] },
    { paths: ['/settings', '/terms', '/panic'] },
  ];

  it.each(stacks)('returns to Home from $paths', async ({ paths }) => {
    const app = await renderStack(paths);

    await applyChange(app.fakes.reminders.emitTap);

    expect(app.getPathname()).toBe('/');
  });

  it.each(stacks)('leaves none of $paths to go back to', async ({ paths }) => {
    const { fakes } = await renderStack(paths);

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
