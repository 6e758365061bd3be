import { registerRootComponent } from 'expo';
import { SplashScreen } from 'expo-router';

import { AppRoot } from './app-root';
import type { Services } from './services/services';

export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <AppRoot services={services} />);
}
