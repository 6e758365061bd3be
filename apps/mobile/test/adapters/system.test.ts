import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo, AppState, BackHandler, Linking } from 'react-native';

import {
  createAccessibility,
  createBackButton,
  createClipboard,
  createLinks,
  observeAppStatus,
} from '../../src/adapters/system';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

describe('accessibility', () => {
  it('reads Reduce Motion at the start', async () => {
    const initialQuery = Promise.resolve(true);
    AccessibilityInfo.isReduceMotionEnabled.mockReturnValueOnce(initialQuery);

    const { reduceMotion } = createAccessibility();
    await initialQuery;

    expect(reduceMotion.getValue()).toBe(true);
  });

  it('follows a change to Reduce Motion', () => {
    const { reduceMotion } = createAccessibility();
    const [, emitChange] = AccessibilityInfo.addEventListener.mock.lastCall;

    emitChange(true);

    expect(reduceMotion.getValue()).toBe(true);
  });

  it('queues an announcement', () => {
    createAccessibility().announceText('Saved');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
      queue: true,
    });
  });

  it('moves the screen reader’s focus', () => {
    const view = {};

    createAccessibility().moveFocus(view);

    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
  });
});

describe('app status', () => {
  it.each([
    ['background', 'background'],
    ['inactive', 'inactive'],
    ['unknown', 'active'],
  ])('maps the state %s to %s', (state, expectedStatus) => {
    const appStatus = observeAppStatus();
    const [, emitChange] = AppState.addEventListener.mock.lastCall;

    emitChange(state);

    expect(appStatus.getValue()).toBe(expectedStatus);
  });
});

describe('back button', () => {
  function interceptBack() {
    const subscription = { remove: jest.fn() };
    const addListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue(subscription);
    const listener = jest.fn();
    const unsubscribe = createBackButton().interceptPress(listener);
    return { subscription, listener, unsubscribe, emitPress: addListener.mock.lastCall[1] };
  }

  it('takes the press from the navigator', () => {
    const { listener, emitPress } = interceptBack();

    expect(emitPress()).toBe(true);
    expect(listener).toHaveBeenCalled();
  });

  it('removes the handler when unsubscribed', () => {
    const { subscription, unsubscribe } = interceptBack();

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalled();
  });
});

describe('links', () => {
  it('rejects when no app handles the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

    await expect(createLinks().openUrl('tel:123')).rejects.toThrow('Unable to open URL');
  });

  it('opens the system settings', async () => {
    await createLinks().openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('clipboard', () => {
  it('copies the text', async () => {
    await createClipboard().copyText('One step at a time');

    expect(setStringAsync).toHaveBeenCalledWith('One step at a time');
  });
});
