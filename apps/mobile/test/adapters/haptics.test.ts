import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { createHaptics } from '../../src/adapters/haptics';

jest.mock('expo-haptics');

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
});

describe('haptics', () => {
  it.each([
    ['inhale', ['light', 'medium', 'heavy']],
    ['hold', ['medium']],
    ['exhale', ['heavy', 'light']],
  ])('plays %s as the pulses %j', async (cue, expectedStyles) => {
    impactAsync.mockResolvedValue(undefined);

    createHaptics().playCue(cue);
    await jest.advanceTimersByTimeAsync(500);

    expect(impactAsync.mock.calls.flat()).toEqual(expectedStyles);
  });

  it.each([
    ['selection', selectionAsync],
    ['success', notificationAsync],
  ])('plays the system’s own %s feedback', (cue, playFeedback) => {
    playFeedback.mockResolvedValue(undefined);

    createHaptics().playCue(cue);

    expect(playFeedback).toHaveBeenCalledTimes(1);
  });
});
