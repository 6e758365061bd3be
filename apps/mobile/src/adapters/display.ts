import { generateId } from '@cbt/core';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Appearance, Platform } from 'react-native';

import type { Display } from '../services/device';

const MAX_BLUR_INTENSITY = 1;

export function createDisplay(): Display {
  return {
    keepAwake() {
      const tag = generateId();
      // Both calls reject on Android when there is no activity, and so no screen to keep on.
      activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => void deactivateKeepAwake(tag).catch(() => undefined);
    },
    hideFromAppSwitcher() {
      if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
      // The library ignores a key that it has seen, which would leave a recreated activity exposed.
      return preventScreenCaptureAsync(generateId());
    },
    setAppearance(appearance) {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    },
  };
}
