import { isAnalysisOutdated, type Analysis, type JournalEntry } from '@cbt/core';

import { selectByParent } from './record-sql';
import type { Storage } from './storage';
import { tables } from './tables';

/** Returns the last analysis of the entry that succeeded. */
export async function readLastAnalysis(
  storage: Storage,
  entryId: string,
): Promise<Analysis | undefined> {
  const [analysis] = await storage.readRecords(tables.analyses, {
    where: "parent_id = ? AND status = 'done'",
    parameters: [entryId],
    orderBy: 'sort_key DESC',
    limit: 1,
  });
  return analysis;
}

export async function hasCurrentAnalysis(storage: Storage, entry: JournalEntry): Promise<boolean> {
  const analysis = await readLastAnalysis(storage, entry.id);
  return analysis !== undefined && !isAnalysisOutdated(analysis, entry);
}

/**
 * Stores a pending analysis in place of its entry's failed one. Resolves to `false`, and stores
 * nothing, if the entry has been deleted or already has a pending analysis.
 */
export function savePendingAnalysis(storage: Storage, analysis: Analysis): Promise<boolean> {
  const { entryId } = analysis;
  return storage.write(async ({ query, getRecord, putRecord, deleteRecords }) => {
    const pendingRows = await query(
      "SELECT id FROM analyses WHERE parent_id = ? AND status = 'pending'",
      [entryId],
    );
    if (pendingRows.length > 0 || !(await getRecord(tables.entries, entryId))) return false;
    await deleteRecords(tables.analyses, {
      where: "parent_id = ? AND status = 'failed'",
      parameters: [entryId],
    });
    await putRecord(tables.analyses, analysis);
    return true;
  });
}

/**
 * Stores the outcome of a pending analysis. Only a success replaces the entry's previous analysis.
 * Resolves to `false`, and stores nothing, if the analysis or its entry has been deleted.
 */
export function saveAnalysisOutcome(storage: Storage, analysis: Analysis): Promise<boolean> {
  const { id, entryId, updatedAt } = analysis;
  return storage.write(async ({ getRecord, putRecord, deleteRecords }) => {
    const entry = await getRecord(tables.entries, entryId);
    if (!entry || !(await getRecord(tables.analyses, id))) return false;
    await putRecord(tables.analyses, analysis);
    if (analysis.state === 'done') {
      await deleteRecords(tables.analyses, {
        where: 'parent_id = ? AND id != ?',
        parameters: [entryId, id],
      });
      await putRecord(tables.entries, { ...entry, analysisId: id, updatedAt });
    }
    return true;
  });
}

export function deleteAnalyses(storage: Storage, entryId: string, now: Date): Promise<void> {
  return storage.write(async ({ getRecord, putRecord, deleteRecords }) => {
    await deleteRecords(tables.analyses, selectByParent(entryId));
    const entry = await getRecord(tables.entries, entryId);
    if (entry)
      await putRecord(tables.entries, {
        ...entry,
        analysisId: undefined,
        updatedAt: now.toISOString(),
      });
  });
}
