import type { CrisisContact } from '@cbt/core';

import { selectById, type Selection } from './record-sql';
import type { Storage } from './storage';
import { tables } from './tables';
import { useRecords } from './use-records';
import type { QueryResult } from './use-storage-query';

const oldestFirst: Selection = { orderBy: 'sort_key' };

export function saveCrisisContact(
  storage: Storage,
  contact: CrisisContact,
  now: Date,
): Promise<void> {
  return storage.write(({ putRecord }) =>
    putRecord(tables.crisisContacts, {
      ...contact,
      name: contact.name.trim(),
      phoneNumber: contact.phoneNumber.trim(),
      updatedAt: now.toISOString(),
    }),
  );
}

export function deleteCrisisContact(storage: Storage, contactId: string): Promise<void> {
  return storage.write(({ deleteRecords }) =>
    deleteRecords(tables.crisisContacts, selectById(contactId)),
  );
}

export function useCrisisContacts(): QueryResult<CrisisContact[]> {
  return useRecords(tables.crisisContacts, oldestFirst);
}
