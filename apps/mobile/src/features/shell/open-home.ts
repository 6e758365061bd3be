import { router } from 'expo-router';

/** Closes the screens above the tabs. `navigate` alone would push a second set of tabs. */
export function openHome(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}
