import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { createLockController, type LockController } from './lock-controller';
import { IsLockedContext } from './use-is-locked';
import { useServices } from '../../services/services';
import { useObservable } from '../../services/use-device-state';
import { useRequiredContext } from '../../services/use-required-context';
import { getSettings, useOptionalSettings } from '../../storage/settings';
import type { StorageState } from '../../storage/storage-controller';
import { useStorageController } from '../../storage/storage-provider';

const LockControllerContext = createContext<LockController | undefined>(undefined);

function isLockEnabled({ storage }: StorageState): boolean {
  return !storage || getSettings(storage).appLock;
}

/** The lock counts as enabled until the settings say otherwise, so no frame is ever unlocked. */
export function LockProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const { state: storageState } = useStorageController();
  const [controller] = useState(() =>
    createLockController(services, () => isLockEnabled(storageState.getValue())),
  );
  const status = useObservable(controller.status);
  const { appLock = true } = useOptionalSettings() ?? {};

  useEffect(() => services.appStatus.subscribe(controller.handleAppStatus), [services, controller]);

  return (
    <LockControllerContext value={controller}>
      <IsLockedContext value={appLock && status !== 'unlocked'}>{children}</IsLockedContext>
    </LockControllerContext>
  );
}

export function useLockController(): LockController {
  return useRequiredContext(LockControllerContext, 'LockProvider');
}
