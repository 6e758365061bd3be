import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppearanceProvider } from './appearance-provider';
import { useExternalNavigation } from './use-external-navigation';
import { usePrivacyProtection } from './use-privacy-protection';
import { useStackOptions } from './use-stack-options';
import { StorageProvider } from '../../storage/storage-provider';
import { ToastHost } from '../../ui/toast';
import { LockProvider } from '../lock/lock-provider';

/** Panic help is a sibling of the `(private)` group, so neither storage nor the lock blocks it. */
function RootStack(): ReactElement {
  useExternalNavigation();
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="(private)" />
      <Stack.Screen name="panic" options={{ animation: 'fade', gestureEnabled: false }} />
    </Stack>
  );
}

export function RootLayout(): ReactElement {
  usePrivacyProtection();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StorageProvider>
          <AppearanceProvider>
            <LockProvider>
              <RootStack />
            </LockProvider>
            <ToastHost />
          </AppearanceProvider>
        </StorageProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
