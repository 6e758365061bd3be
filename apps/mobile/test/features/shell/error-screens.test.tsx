import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes/create-fake-services';
import { advanceTime, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

function throwRenderError(): never {
  throw new Error('Private words');
}

async function renderCrashedScreen() {
  const app = await renderApp({
    url: '/reminder',
    settings: { reminderTime: '20:30' },
    configureFakes: (fakes) => {
      fakes.reminders.permission = 'granted';
      fakes.DateTimePicker = throwRenderError;
    },
  });
  await pressButton(/^Time/);
  return app;
}

function breakRootLayout({ display }: FakeServices) {
  display.setAppearance = throwRenderError;
}

describe('an unknown link', () => {
  it('leads to Home', async () => {
    await renderApp({ url: '/no-such-page' });

    await pressButton('Go to Home');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('offers Panic help', async () => {
    await renderApp({ url: '/no-such-page' });

    await pressButton('Panic help');

    expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('in a screen leaves Panic help working', async () => {
    await renderCrashedScreen();

    await pressButton('Panic help');

    expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  });

  it('in a screen can be retried', async () => {
    await renderCrashedScreen();

    await pressButton('Try again');

    expect(screen.getByText('Remind me each day')).toBeOnTheScreen();
  });

  it('in a screen leads to Home', async () => {
    const app = await renderCrashedScreen();

    await pressButton('Go to Home');

    expect(app.getPathname()).toBe('/');
  });

  it('in Panic help does not trap the user there', async () => {
    await renderApp({ configureFakes: ({ display }) => (display.keepAwake = throwRenderError) });
    await pressButton(/^Panic help/);

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('in the root layout shows a running pacer', async () => {
    await renderApp({ configureFakes: breakRootLayout });

    await advanceTime(6000);

    expect(screen.getByText('Breathe out')).toBeOnTheScreen();
  });

  it('in the root layout can be retried', async () => {
    const { fakes } = await renderApp({ configureFakes: breakRootLayout });
    fakes.display.setAppearance = () => undefined;

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
