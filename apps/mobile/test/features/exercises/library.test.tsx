import { buildEntitlement } from '@cbt/core/test/builders';
import { screen } from '@testing-library/react-native';

import { applyChange, enterText, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

const url = '/exercises';

function listCardNames() {
  return screen
    .queryAllByRole('button', { name: / min · / })
    .map((card) => card.props.accessibilityLabel);
}

describe('exercise library', () => {
  it('filters by category', async () => {
    await renderApp({ url });

    await pressControl('radio', 'Panic');

    expect(listCardNames()).toEqual([
      expect.stringContaining('What a panic attack is'),
      expect.stringContaining('After a panic attack'),
      expect.stringContaining('Waking in panic'),
    ]);
  });

  it('searches titles in any case or accent', async () => {
    await renderApp({ url });

    await enterText('Search exercises', 'BÓX');

    expect(listCardNames()).toEqual(['Box breathing, 3 min · CBT']);
  });

  it('says when nothing matches', async () => {
    await renderApp({ url });

    await enterText('Search exercises', 'zebra');

    expect(screen.getByText('No exercises found')).toBeOnTheScreen();
  });

  it('offers a match that is outside the chosen category', async () => {
    await renderApp({ url });
    await pressControl('radio', 'Stress');
    await enterText('Search exercises', 'box');

    await pressButton('Search all exercises');

    expect(listCardNames()).toEqual(['Box breathing, 3 min · CBT']);
  });
});

describe('favourites', () => {
  it('lists a favourite after a restart', async () => {
    const app = await renderApp({ url: '/exercise/anx-box-breath' });
    await pressButton('Add to favourites');
    await app.restartApp(url);

    await pressControl('radio', 'Favourites');

    expect(listCardNames()).toEqual(['Box breathing, 3 min · CBT, Favourite']);
  });

  it('shows the empty state after the last favourite is removed', async () => {
    await renderApp({ url });
    await pressButton(/^Box breathing/);
    await pressButton('Add to favourites');
    await pressButton('Remove from favourites');
    await pressButton('Back');

    await pressControl('radio', 'Favourites');

    expect(screen.getByText('Keep what helps close')).toBeOnTheScreen();
  });

  it('reports a favourite that failed to save', async () => {
    const { fakes } = await renderApp({ url: '/exercise/anx-box-breath' });
    fakes.databaseFile.faults.write = 'fail';

    await pressButton('Add to favourites');

    expect(screen.getByText(/That change wasn’t saved/)).toBeOnTheScreen();
  });
});

describe('locked exercises', () => {
  it.each(['/exercise/anx-drop-anchor', '/exercise/anx-drop-anchor/play'])(
    'opens the Paywall from a link to %s',
    async (link) => {
      const app = await renderApp({ url: link });

      expect(app.getPathname()).toBe('/paywall');
    },
  );

  it('opens the exercise for a subscriber', async () => {
    const app = await renderApp({ url, records: { entitlements: [buildEntitlement()] } });

    await pressButton(/^Drop anchor/);

    expect(app.getPathname()).toBe('/exercise/anx-drop-anchor');
  });

  it('stays in the player when the entitlement expires part-way', async () => {
    const playerUrl = '/exercise/anx-drop-anchor/play';
    const app = await renderApp({
      url: playerUrl,
      records: { entitlements: [buildEntitlement()] },
      configureFakes: (fakes) => fakes.isOnline.setValue(false),
    });
    app.fakes.clock.setTime(new Date(2027, 1, 8).getTime());

    await applyChange(() => app.fakes.appStatus.setValue('inactive'));

    expect(app.getPathname()).toBe(playerUrl);
  });
});
