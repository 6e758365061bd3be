import { buildEntry, buildMessage } from '@cbt/core/test/builders';
import { readFileSync } from 'node:fs';

import { deleteConversation } from '../../src/storage/conversations';
import { deleteJournalEntry, saveJournalEntry } from '../../src/storage/journal';
import { appendMessages } from '../../src/storage/messages';
import { openTestStorage } from '../support/open-test-storage';

const MARKER = 'something i regret writing';

function isMarkerOnDisk(databasePath: string) {
  return [databasePath, `${databasePath}-wal`].some((path) => readFileSync(path).includes(MARKER));
}

describe('neither the database file nor its WAL', () => {
  it('holds the text of a deleted entry', async () => {
    const { storage, databaseFile } = await openTestStorage();
    const entry = buildEntry({ situation: MARKER.repeat(500) });
    await saveJournalEntry(storage, entry);
    expect(isMarkerOnDisk(databaseFile.path)).toBe(true);

    await deleteJournalEntry(storage, entry.id);

    expect(isMarkerOnDisk(databaseFile.path)).toBe(false);
  });

  it('holds the text of a deleted conversation', async () => {
    const { storage, databaseFile } = await openTestStorage();
    const message = buildMessage({ text: MARKER });
    await appendMessages(storage, [message]);

    await deleteConversation(storage, message.conversationId);

    expect(isMarkerOnDisk(databaseFile.path)).toBe(false);
  });
});
