import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { YoungSerif_400Regular } from '@expo-google-fonts/young-serif/400Regular';
import { useFonts } from 'expo-font';

import { fontFamilies } from './tokens';

/** Returns whether loading has ended. After a failure the app continues in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.serif]: YoungSerif_400Regular,
    [fontFamilies.regular]: Figtree_400Regular,
    [fontFamilies.semibold]: Figtree_600SemiBold,
  });
  return isLoaded || error !== null;
}
