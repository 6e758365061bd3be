import { router } from 'expo-router';

/** Goes to Home when a link opened the screen with nothing beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
