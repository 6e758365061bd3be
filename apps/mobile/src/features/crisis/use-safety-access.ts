import { useOptionalSettings } from '../../storage/settings';
import { useIsLocked } from '../lock/use-is-locked';

interface SafetyAccess {
  canRead: boolean;
  canEdit: boolean;
  isHiddenByLock: boolean;
}

/** What the Crisis sheet may do with the user's contacts and safety plan. */
export function useSafetyAccess(): SafetyAccess {
  const settings = useOptionalSettings();
  const isLocked = useIsLocked();
  if (!settings) return { canRead: false, canEdit: false, isHiddenByLock: false };
  const isHiddenByLock = isLocked && !settings.showSafetyPlanWhenLocked;
  return { canRead: !isHiddenByLock, canEdit: !isLocked, isHiddenByLock };
}
