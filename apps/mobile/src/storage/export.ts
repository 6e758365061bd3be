import {
  exportFileTypes,
  formatFullDate,
  formatPeriod,
  getExportRenderer,
  summariseReport,
  toLocalDate,
  type Analysis,
  type BaseRecord,
  type ExportDocument,
  type ExportFormat,
  type JournalEntry,
  type LocalDate,
  type Period,
  type PracticeSession,
} from '@cbt/core';

import { processInBatches, reportProgress, scaleProgress, type ProgressListener } from './batches';
import { queryIds, selectByIds, type Selection } from './record-sql';
import type { Storage } from './storage';
import { tables, type Table } from './tables';

export type ExportScope =
  { kind: 'all' } | ({ kind: 'period' } & Period) | { kind: 'entries'; entryIds: string[] };

export interface ExportOptions {
  format: ExportFormat;
  includeAnalyses: boolean;
  includePractice: boolean;
  /** The answers and notes written during exercises. */
  includeAnswers: boolean;
}

export interface ExportIds {
  entryIds: string[];
  sessionIds: string[];
}

interface CreatedExport {
  /** A PDF's content is its HTML. */
  file: { name: string; mimeType: string; content: string };
  unreadableCount: number;
}

const OLDEST_FIRST = 'local_date, sort_key';

function selectScope(scope: ExportScope, status: 'saved' | 'finished'): Selection {
  let filter: Selection = {};
  if (scope.kind === 'entries') filter = selectByIds(scope.entryIds);
  if (scope.kind === 'period')
    filter = { where: 'local_date BETWEEN ? AND ?', parameters: [scope.startDate, scope.endDate] };
  const { where = 'TRUE', parameters = [] } = filter;
  return {
    where: `status = ? AND ${where}`,
    parameters: [status, ...parameters],
    orderBy: OLDEST_FIRST,
  };
}

/** Lists saved entries and finished sessions, oldest first. Chosen entries have no sessions. */
export async function queryExportIds(storage: Storage, scope: ExportScope): Promise<ExportIds> {
  const entryIds = await queryIds(storage, tables.entries, selectScope(scope, 'saved'));
  if (scope.kind === 'entries') return { entryIds, sessionIds: [] };
  const sessionIds = await queryIds(storage, tables.sessions, selectScope(scope, 'finished'));
  return { entryIds, sessionIds };
}

function readOldestFirst<Item extends BaseRecord>(
  storage: Storage,
  table: Table<Item>,
  ids: string[],
): Promise<Item[]> {
  return storage.readRecords(table, { ...selectByIds(ids), orderBy: OLDEST_FIRST });
}

async function readAnalysesByEntryId(
  storage: Storage,
  entries: JournalEntry[],
): Promise<Map<string, Analysis>> {
  const analysisIds = entries.flatMap((entry) => entry.analysisId ?? []);
  const analyses = await storage.readRecords(tables.analyses, selectByIds(analysisIds));
  return new Map(analyses.map((analysis) => [analysis.entryId, analysis]));
}

function omitAnswers(session: PracticeSession): PracticeSession {
  return { ...session, answers: [], note: undefined };
}

/** Each list is in date order. */
function findPeriod(recordLists: { localDate: LocalDate }[][], today: LocalDate): Period {
  const boundaryRecords = recordLists.flatMap((records) => [records[0], records.at(-1)]);
  const dates = boundaryRecords.flatMap((record) => record?.localDate ?? []).sort();
  return { startDate: dates[0] ?? today, endDate: dates.at(-1) ?? today };
}

function describeExport(
  scope: ExportScope,
  entries: JournalEntry[],
  sessions: PracticeSession[],
  today: LocalDate,
): Pick<ExportDocument, 'title' | 'subtitle' | 'summary'> & { baseName: string } {
  const period = scope.kind === 'period' ? scope : findPeriod([entries, sessions], today);
  const { startDate, endDate } = period;
  const baseName = `journal-${startDate === endDate ? endDate : `${startDate}-to-${endDate}`}`;
  if (scope.kind === 'entries' && entries.length === 1)
    return { baseName, title: 'Thought record', subtitle: `Shared on ${formatFullDate(today)}` };
  const prefix = scope.kind === 'entries' ? 'Selected entries, ' : '';
  return {
    baseName,
    title: 'Thought journal',
    subtitle: prefix + formatPeriod(period),
    summary: summariseReport(entries, sessions),
  };
}

export async function createExport(
  storage: Storage,
  scope: ExportScope,
  { format, includeAnalyses, includePractice, includeAnswers }: ExportOptions,
  now: Date,
  onProgress?: ProgressListener,
): Promise<CreatedExport> {
  const { renderEntry, renderSession, renderDocument } = getExportRenderer(format, includeAnalyses);
  const { entryIds, sessionIds } = await queryExportIds(storage, scope);
  let unreadableCount = 0;

  const entries: JournalEntry[] = [];
  const entryBlocks: string[] = [];
  await processInBatches(entryIds, scaleProgress(onProgress, 0, 0.8), async (ids) => {
    const batch = await readOldestFirst(storage, tables.entries, ids);
    const analyses = includeAnalyses ? await readAnalysesByEntryId(storage, batch) : undefined;
    entries.push(...batch);
    entryBlocks.push(...batch.map((entry) => renderEntry(entry, analyses?.get(entry.id))));
    unreadableCount += ids.length - batch.length;
  });

  const sessions: PracticeSession[] = [];
  const sessionBlocks: string[] = [];
  if (includePractice && renderSession) {
    await processInBatches(sessionIds, scaleProgress(onProgress, 0.8, 1), async (ids) => {
      const batch = await readOldestFirst(storage, tables.sessions, ids);
      sessions.push(...batch);
      sessionBlocks.push(...(includeAnswers ? batch : batch.map(omitAnswers)).map(renderSession));
      unreadableCount += ids.length - batch.length;
    });
  }

  const { baseName, ...heading } = describeExport(scope, entries, sessions, toLocalDate(now));
  // Summarising and joining each pass over every record, so the screen gets a turn between them.
  await reportProgress(onProgress, 1);
  const { extension, mimeType } = exportFileTypes[format];
  const content = renderDocument({ ...heading, entryBlocks, sessionBlocks });
  return { file: { name: `${baseName}.${extension}`, mimeType, content }, unreadableCount };
}
