import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Appearance, Platform } from 'react-native';

import { createDisplay } from '../../src/adapters/display';

jest.mock('expo-keep-awake');
jest.mock('expo-screen-capture');

const display = createDisplay();

afterEach(() => jest.restoreAllMocks());

describe('display', () => {
  it('keeps the screen on while another caller still needs it', () => {
    const activeTags = new Set();
    activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
    deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
    const releaseFirst = display.keepAwake();
    display.keepAwake();

    releaseFirst();

    expect(activeTags.size).toBe(1);
  });

  it('blurs the iOS app switcher at full intensity', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await display.hideFromAppSwitcher();

    expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
  });

  it('secures each Android activity under a new key', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await display.hideFromAppSwitcher();
    await display.hideFromAppSwitcher();

    expect(new Set(preventScreenCaptureAsync.mock.calls.flat()).size).toBe(2);
  });

  it.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ])('sets the appearance %s as the colour scheme %s', (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    display.setAppearance(appearance);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });
});
