import limitConcurrency from 'p-limit';

import { openStorage } from './open-storage';
import type { Storage } from './storage';
import type { DatabaseFile } from '../services/database-file';
import type { Clock } from '../services/device';
import { createObservable, type Observable } from '../services/observable';

export type StorageState =
  { status: 'opening' | 'failed'; storage?: undefined } | { status: 'ready'; storage: Storage };

type PopulateStorage = (storage: Storage) => Promise<void>;

export interface StorageController {
  state: Observable<StorageState>;
  /** Never rejects: a failure sets `state` to `failed`. */
  open: () => Promise<void>;
  close: () => Promise<void>;
  /**
   * Keeps the current database under another name and opens a new one. `populateStorage` writes
   * to the new database before `state` becomes `ready`.
   */
  archiveAndReopen: (populateStorage?: PopulateStorage) => Promise<void>;
  deleteAllAndReopen: () => Promise<void>;
}

export function createStorageController(
  databaseFile: DatabaseFile,
  clock: Clock,
): StorageController {
  const state = createObservable<StorageState>({ status: 'opening' });
  const runInOrder = limitConcurrency(1);

  async function openDatabase(): Promise<void> {
    if (state.getValue().storage) return;
    try {
      state.setValue({ status: 'ready', storage: await openStorage(databaseFile, clock.now()) });
    } catch {
      state.setValue({ status: 'failed' });
    }
  }

  async function closeDatabase(): Promise<void> {
    const { storage } = state.getValue();
    if (!storage) return;
    state.setValue({ status: 'opening' });
    await storage.close();
  }

  async function replaceDatabase(removeFile: () => Promise<void>): Promise<void> {
    try {
      await closeDatabase();
      await removeFile();
    } finally {
      await openDatabase();
    }
  }

  async function archiveDatabase(populateStorage: PopulateStorage | undefined): Promise<void> {
    await databaseFile.archive();
    if (!populateStorage) return;
    const storage = await openStorage(databaseFile, clock.now());
    await populateStorage(storage).finally(storage.close);
  }

  return {
    state,
    open: () => runInOrder(openDatabase),
    close: () => runInOrder(closeDatabase),
    archiveAndReopen: (populateStorage) =>
      runInOrder(() => replaceDatabase(() => archiveDatabase(populateStorage))),
    deleteAllAndReopen: () => runInOrder(() => replaceDatabase(databaseFile.deleteAll)),
  };
}
