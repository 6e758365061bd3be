import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from './tokens';

/** The distances that keep content clear of the status bar and the home indicator. */
export function useScreenInsets(): { top: number; bottom: number } {
  const { top, bottom } = useSafeAreaInsets();
  return { top: Math.max(top, spacing.sm), bottom: Math.max(bottom + spacing.xs, spacing.lg) };
}
