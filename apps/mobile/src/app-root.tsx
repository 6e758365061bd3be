import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesContext, type Services } from './services/services';
import { useAppFonts } from './ui/use-app-fonts';

// Separate from registerApp, because Fast Refresh reruns the module that holds `require.context`.
export function AppRoot({ services }: { services: Services }): ReactElement | null {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('./app')} />
    </ServicesContext>
  );
}
