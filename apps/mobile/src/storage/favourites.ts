import type { Storage } from './storage';
import { tables } from './tables';
import type { StorageQuery } from './use-storage-query';

/** The ids of the user's favourite exercises. */
export const favouriteIdsQuery: StorageQuery<ReadonlySet<string>> = {
  tables: [tables.favourites],
  async load(storage) {
    const favourites = await storage.readRecords(tables.favourites);
    return new Set(favourites.filter(({ isFavourite }) => isFavourite).map(({ id }) => id));
  },
};

export function setFavourite(
  storage: Storage,
  exerciseId: string,
  isFavourite: boolean,
  now: Date,
): Promise<void> {
  return storage.write(({ putRecord }) =>
    putRecord(tables.favourites, { id: exerciseId, isFavourite, updatedAt: now.toISOString() }),
  );
}
