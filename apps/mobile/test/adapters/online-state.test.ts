import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { observeOnlineState } from '../../src/adapters/online-state';

jest.mock('expo-network');

function observeNetwork(type) {
  getNetworkStateAsync.mockResolvedValue({ type });
  const isOnline = observeOnlineState();
  const [emitState] = addNetworkStateListener.mock.lastCall;
  return { isOnline, emitState };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('observeOnlineState', () => {
  it('is online until the system has answered', () => {
    expect(observeNetwork('NONE').isOnline.getValue()).toBe(true);
  });

  it.each([
    ['NONE', false],
    ['WIFI', true],
    ['UNKNOWN', true],
  ])('maps the network type %s to %s', async (type, expectedValue) => {
    const { isOnline } = observeNetwork(type);

    await jest.advanceTimersByTimeAsync(0);

    expect(isOnline.getValue()).toBe(expectedValue);
  });

  it('stays online when the query fails', async () => {
    getNetworkStateAsync.mockRejectedValueOnce(new Error('The context is lost'));
    const { isOnline } = observeNetwork('NONE');

    await jest.advanceTimersByTimeAsync(0);

    expect(isOnline.getValue()).toBe(true);
  });

  it('goes offline on an event', () => {
    const { isOnline, emitState } = observeNetwork('WIFI');

    emitState({ type: 'NONE' });

    expect(isOnline.getValue()).toBe(false);
  });

  it('ignores a query result that is older than an event', async () => {
    const { isOnline, emitState } = observeNetwork('NONE');

    emitState({ type: 'WIFI' });
    await jest.advanceTimersByTimeAsync(0);

    expect(isOnline.getValue()).toBe(true);
  });

  it('notices a network that returns without an event', async () => {
    const { isOnline } = observeNetwork('NONE');
    await jest.advanceTimersByTimeAsync(0);

    getNetworkStateAsync.mockResolvedValue({ type: 'CELLULAR' });
    await jest.advanceTimersByTimeAsync(3000);

    expect(isOnline.getValue()).toBe(true);
  });
});
