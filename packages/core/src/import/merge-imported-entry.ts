import { isBlank } from '../common';
import { entryTextFields, hasSameContent, type JournalEntry } from '../journal';

/** Returns the updated entry, or `undefined` if the stored entry must stay as it is. */
export function mergeImportedEntry(
  stored: JournalEntry,
  imported: JournalEntry,
  now: Date,
): JournalEntry | undefined {
  // A row dated in the future would otherwise win against every later edit.
  const isNewer = imported.updatedAt > stored.updatedAt && imported.updatedAt <= now.toISOString();
  if (!isNewer) return undefined;

  // An empty value erases nothing, because the file may lack that column, as FreeCBT's do.
  const { localDate, updatedAt, status } = imported;
  const merged = { ...stored, localDate, updatedAt, status };
  for (const field of entryTextFields) {
    if (!isBlank(imported[field])) merged[field] = imported[field];
  }
  if (imported.emotions.length > 0) merged.emotions = imported.emotions;
  if (imported.distortions.length > 0) merged.distortions = imported.distortions;
  return hasSameContent(merged, stored) && stored.status === status ? undefined : merged;
}
