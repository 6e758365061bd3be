import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppearanceProvider } from './appearance-provider';
import { useStackOptions } from './use-stack-options';
import { StorageProvider } from '../../storage/storage-provider';
import { ToastHost } from '../../ui/toast';

/** Panic help is a sibling of the `(private)` group, so neither storage nor the lock blocks it. */
export function RootLayout(): ReactElement {
  const stackOptions = useStackOptions();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StorageProvider>
          <AppearanceProvider>
            <Stack screenOptions={stackOptions}>
              <Stack.Screen name="(private)" />
              <Stack.Screen name="panic" options={{ animation: 'fade', gestureEnabled: false }} />
            </Stack>
            <ToastHost />
          </AppearanceProvider>
        </StorageProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
