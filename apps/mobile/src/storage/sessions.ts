import type { PracticeSession } from '@cbt/core';

import type { Storage } from './storage';
import { tables } from './tables';

export function savePracticeSession(storage: Storage, session: PracticeSession): Promise<void> {
  return storage.write(({ putRecord }) => putRecord(tables.sessions, session));
}
