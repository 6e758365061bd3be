import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo, AppState, BackHandler, Linking } from 'react-native';

import type { Accessibility, AppStatus, BackButton, Clipboard, Links } from '../services/device';
import { createObservable, type Observable } from '../services/observable';

export function createAccessibility(): Accessibility {
  const reduceMotion = createObservable(false);
  AccessibilityInfo.addEventListener('reduceMotionChanged', reduceMotion.setValue);
  void AccessibilityInfo.isReduceMotionEnabled().then(reduceMotion.setValue);
  return {
    reduceMotion,
    // Without `queue`, VoiceOver interrupts the control that it is reading.
    announceText: (text) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
    moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}

/** iOS reports "unknown" while the app launches. */
function toAppStatus(state: string): AppStatus {
  return state === 'background' || state === 'inactive' ? state : 'active';
}

export function observeAppStatus(): Observable<AppStatus> {
  const appStatus = createObservable(toAppStatus(AppState.currentState));
  AppState.addEventListener('change', (state) => appStatus.setValue(toAppStatus(state)));
  return appStatus;
}

export function createBackButton(): BackButton {
  return {
    interceptPress(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}

export function createClipboard(): Clipboard {
  return {
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}

export function createLinks(): Links {
  return {
    async openUrl(url) {
      // `canOpenURL` is not asked first: it denies any scheme that the app's manifest omits.
      await Linking.openURL(url);
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
