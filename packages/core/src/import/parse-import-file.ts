import { hasSameContent, type JournalEntry } from '../journal';
import { buildEntry, type BuiltEntry } from './build-entry';
import { readCsv } from './read-csv';
import { FREECBT_MARKER, readFreeCbtBackup, readFreeCbtJson } from './read-freecbt';
import { detectDateOrder } from './resolve-dates';
import { ImportFormatError, type SourceRow } from './source-row';
import { runSteps, scaleSteps, visitInSteps, type Steps } from './steps';

export interface ImportError {
  /** Counts from 1. Absent if the whole file is refused. */
  rowNumber?: number;
  /** Written for the user. It names the row and may quote one of its values. */
  message: string;
}

export interface ImportResult {
  /** Saved entries with distinct ids. The same file always gives the same ids. */
  entries: JournalEntry[];
  errors: ImportError[];
}

function selectReader(text: string): { rowNoun: string; reading: Steps<SourceRow[]> } {
  const trimmedText = text.trim();
  if (trimmedText === '') throw new ImportFormatError('The file is empty.');
  if (trimmedText.startsWith(FREECBT_MARKER))
    return { rowNoun: 'Thought', reading: readFreeCbtBackup(trimmedText) };
  if (trimmedText.startsWith('{'))
    return { rowNoun: 'Thought', reading: readFreeCbtJson(trimmedText) };
  return { rowNoun: 'Row', reading: readCsv(text) };
}

function addEntry(
  entries: Map<string, JournalEntry>,
  { entry, deriveContentId }: BuiltEntry,
): void {
  const earlierEntry = entries.get(entry.id);
  if (earlierEntry && hasSameContent(earlierEntry, entry)) return;
  // A row that was copied and rewritten in a spreadsheet still has the original's id.
  const id = earlierEntry ? deriveContentId() : entry.id;
  entries.set(id, { ...entry, id });
}

function getFormatErrorMessage(error: unknown): string {
  if (error instanceof ImportFormatError) return error.message;
  throw error;
}

function* parseRows(text: string): Steps<ImportResult> {
  const { rowNoun, reading } = selectReader(text);
  const rows = yield* scaleSteps(reading, 0, 0.35);
  const dateOrder = yield* scaleSteps(detectDateOrder(rows), 0.35, 0.4);
  const entries = new Map<string, JournalEntry>();
  const errors: ImportError[] = [];
  const building = visitInSteps(rows, ({ rowNumber, values, errorMessage }) => {
    try {
      if (errorMessage) throw new ImportFormatError(errorMessage);
      addEntry(entries, buildEntry(values, dateOrder));
    } catch (error) {
      const message = `${rowNoun} ${rowNumber}: ${getFormatErrorMessage(error)}`;
      errors.push({ rowNumber, message });
    }
  });
  yield* scaleSteps(building, 0.4, 1);
  return { entries: [...entries.values()], errors };
}

/** `parseImportFile` for a caller that pauses between steps to keep the screen responsive. */
export function* parseImportFileInSteps(text: string): Steps<ImportResult> {
  try {
    return yield* parseRows(text);
  } catch (error) {
    return { entries: [], errors: [{ message: getFormatErrorMessage(error) }] };
  }
}

/** Reads the app's CSV, or FreeCBT's backup text, JSON or CSV. An invalid row costs only itself. */
export function parseImportFile(text: string): ImportResult {
  return runSteps(parseImportFileInSteps(text));
}
