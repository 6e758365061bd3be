import { focusAreas, generateId, SAFETY_PLAN_ID, toLocalDate } from '@cbt/core';

import { parseRecord, queryRows, selectByIds, type RecordRow } from './record-sql';
import { reportUnreadableRecord } from './record-store';
import type { Storage } from './storage';
import { tables, type Table } from './tables';
import type { SqlConnection } from '../services/database-file';

/** Marks the requests that were in flight when the app last closed as failed. */
async function failInterruptedRequests(storage: Storage): Promise<void> {
  const analyses = await storage.readRecords(tables.analyses, { where: "status = 'pending'" });
  const messages = await storage.readRecords(tables.messages, { where: "status = 'sending'" });
  if (analyses.length + messages.length === 0) return;
  await storage.write(async ({ putRecord }) => {
    for (const analysis of analyses)
      await putRecord(tables.analyses, { ...analysis, state: 'failed' });
    for (const message of messages)
      await putRecord(tables.messages, { ...message, state: 'failed' });
  });
}

/**
 * An unreadable record refuses every edit, so one with a fixed id would block its feature for good.
 * It stays on disk under another id.
 */
async function releaseFixedIds(
  { store }: Storage,
  connection: SqlConnection,
  now: Date,
): Promise<void> {
  const fixedIds: [Table, readonly string[]][] = [
    [tables.safetyPlans, [SAFETY_PLAN_ID]],
    [tables.programmeProgress, focusAreas],
    [tables.checkIns, [toLocalDate(now)]],
  ];
  for (const [table, ids] of fixedIds) {
    const rows = await queryRows<RecordRow>(connection, table, 'id, json', selectByIds(ids));
    for (const { id } of rows.filter((row) => !parseRecord(table, row.json))) {
      const newId = `${id}/${generateId()}`;
      await connection.run(`UPDATE ${table.name} SET id = ? WHERE id = ?`, [newId, id]);
      reportUnreadableRecord(store, table, newId);
    }
  }
}

/** Must finish before anything else uses `storage`, because it also uses `connection` directly. */
export async function runStartupRepairs(
  storage: Storage,
  connection: SqlConnection,
  now: Date,
): Promise<void> {
  await releaseFixedIds(storage, connection, now);
  await failInterruptedRequests(storage);
}
