import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

describe('navigation shell', () => {
  it.each(['Home', 'Exercises', 'AI', 'Journal', 'Settings'])(
    'opens Panic help in one tap from the %s tab',
    async (tabName) => {
      const app = await renderApp();
      await pressControl('tab', tabName);

      await pressButton(/^Panic help/);

      expect(app.getPathname()).toBe('/panic');
    },
  );

  it('offers Panic help while the database is opening', async () => {
    await renderApp({ configureFakes: (fakes) => (fakes.databaseFile.faults.open = 'hang') });

    expect(screen.getByRole('button', { name: 'Panic help' })).toBeOnTheScreen();
  });

  it('sends a new user to onboarding', async () => {
    const app = await renderApp({ url: '/journal', settings: { onboarded: false } });

    expect(app.getPathname()).toBe('/onboarding');
  });

  it('opens a deep link once the database is ready', async () => {
    const app = await renderApp();

    await app.restartApp('/journal');

    expect(screen.getByRole('tab', { name: 'Journal' })).toBeSelected();
  });
});
