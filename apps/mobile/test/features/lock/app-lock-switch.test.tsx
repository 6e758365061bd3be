import { screen } from '@testing-library/react-native';

import { queryLockScreen } from './render-with-lock';
import { PROMPT_DELAY_MS } from '../../../src/features/lock/use-unlock';
import { tables } from '../../../src/storage/tables';
import { advanceTime, setSwitch } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

describe('the App lock switch', () => {
  it.each([
    [true, 'success', true],
    [true, 'failed', false],
    [true, 'no-credentials', false],
    [false, 'success', false],
    [false, 'failed', true],
    [false, 'no-credentials', false],
  ] as const)('set to %s with the result %s stores %s', async (isOn, result, expectedValue) => {
    const app = await renderApp({ url: '/settings', settings: { appLock: !isOn } });
    await advanceTime(PROMPT_DELAY_MS);
    app.fakes.authenticator.result = result;

    await setSwitch('App lock', isOn);

    expect(await app.readRecords(tables.settings)).toMatchObject([{ appLock: expectedValue }]);
  });

  it('leaves the app unlocked when turned on', async () => {
    await renderApp({ url: '/settings' });

    await setSwitch('App lock', true);

    expect(queryLockScreen()).toBeNull();
  });

  it.each([
    ['no-hardware', /isn’t available here/],
    ['not-enrolled', /Set up face or fingerprint unlock/],
  ] as const)('is disabled with the reason for %s', async (availability, expectedText) => {
    await renderApp({
      url: '/settings',
      configureFakes: ({ authenticator }) => (authenticator.availability = availability),
    });

    const { props } = screen.getByRole('switch', { name: 'App lock' });
    // The native switch takes `disabled` on iOS and `enabled` on Android.
    expect(props.disabled ?? props.enabled === false).toBe(true);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
