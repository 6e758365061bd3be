import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import type { Storage } from './storage';
import {
  createStorageController,
  type StorageController,
  type StorageState,
} from './storage-controller';
import { useServices } from '../services/services';
import { useObservable } from '../services/use-device-state';
import { useRequiredContext } from '../services/use-required-context';

const ControllerContext = createContext<StorageController | undefined>(undefined);
const StateContext = createContext<StorageState | undefined>(undefined);

/** Renders its children at once, so that Panic help never waits for the database. */
export function StorageProvider({ children }: PropsWithChildren): ReactElement {
  const { databaseFile, clock } = useServices();
  const [controller] = useState(() => createStorageController(databaseFile, clock));
  const state = useObservable(controller.state);

  useEffect(() => {
    void controller.open();
    return () => void controller.close();
  }, [controller]);

  return (
    <ControllerContext value={controller}>
      <StateContext value={state}>{children}</StateContext>
    </ControllerContext>
  );
}

export function useStorageController(): StorageController {
  return useRequiredContext(ControllerContext, 'StorageProvider');
}

export function useStorageState(): StorageState {
  return useRequiredContext(StateContext, 'StorageProvider');
}

/** For screens in the `(private)` route group, which renders only while storage is ready. */
export function useStorage(): Storage {
  const { status, storage } = useStorageState();
  if (!storage) throw new Error(`Storage status must be "ready", received "${status}"`);
  return storage;
}
