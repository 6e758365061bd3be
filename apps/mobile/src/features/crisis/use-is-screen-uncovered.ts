import { useIsFocused } from 'expo-router';

import { useIsCrisisSheetOpen } from './crisis-sheet-provider';
import { useIsLocked } from '../lock/use-is-locked';

/** `false` while another screen, the lock or the Crisis sheet covers the calling screen. */
export function useIsScreenUncovered(): boolean {
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const isCrisisSheetOpen = useIsCrisisSheetOpen();
  return isFocused && !isLocked && !isCrisisSheetOpen;
}
