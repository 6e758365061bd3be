import { screen } from '@testing-library/react-native';

import { tables } from '../../../src/storage/tables';
import { pressButton, pressControl, setSwitch } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

const url = '/settings';

describe('Settings', () => {
  it.each([
    ['Daily reminder', '/reminder'],
    ['Export journal', '/export'],
    ['Back up or restore', '/backup'],
    ['Import entries', '/import'],
    ['Safety plan and contacts', '/safety-plan'],
    ['Disclaimer', '/disclaimer'],
    ['Privacy', '/privacy'],
    ['Terms of use', '/terms'],
  ])('links to %s', async (rowTitle, expectedPath) => {
    const app = await renderApp({ url });

    await pressButton(rowTitle);

    expect(app.getPathname()).toBe(expectedPath);
  });

  it.each([
    ['Haptics', false, 'haptics'],
    ['Hide the streak', true, 'hideStreak'],
    ['Allow the AI guide', false, 'aiConsent'],
  ])('stores "%s" as %s', async (switchName, isOn, field) => {
    const app = await renderApp({ url, settings: { [field]: !isOn } });

    await setSwitch(switchName, isOn);

    expect(await app.readRecords(tables.settings)).toMatchObject([{ [field]: isOn }]);
  });

  it.each([
    ['I’m 18 or over and I agree', true],
    ['Not now', false],
  ])('stores the consent answer "%s" as %s', async (buttonName, aiConsent) => {
    const app = await renderApp({ url });
    await setSwitch('Allow the AI guide', true);

    await pressButton(buttonName);

    expect(await app.readRecords(tables.settings)).toMatchObject([{ aiConsent }]);
  });

  it('shows the changed focus areas', async () => {
    await renderApp({ url, settings: { focusAreas: ['anxiety'] } });
    await pressButton('Focus areas');

    await pressControl('checkbox', 'Stress and overload');
    await pressButton('Back');

    expect(screen.getByText('Anxiety, Stress')).toBeOnTheScreen();
  });

  it('stores the appearance', async () => {
    const app = await renderApp({ url });
    await pressButton('Appearance');

    await pressControl('radio', 'Dark');

    expect(await app.readRecords(tables.settings)).toMatchObject([{ appearance: 'dark' }]);
  });

  it('shows the date of the last backup', async () => {
    await renderApp({ url, settings: { lastBackupAt: new Date(2026, 11, 20).toISOString() } });

    expect(screen.getByText('Last backup: 20 December 2026')).toBeOnTheScreen();
  });

  it('says when a change was not saved', async () => {
    const { fakes } = await renderApp({ url });
    fakes.databaseFile.faults.write = 'fail';

    await setSwitch('Haptics', false);

    expect(screen.getByText(/That change wasn’t saved/)).toBeOnTheScreen();
  });
});
