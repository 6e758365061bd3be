import type { NativeStackNavigationOptions } from 'expo-router';

import { useReduceMotion } from '../../services/use-device-state';

export function useStackOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useReduceMotion() ? 'fade' : 'default',
    // From iOS 26 the back swipe would start anywhere, and compete with sliders.
    fullScreenGestureEnabled: false,
  };
}
