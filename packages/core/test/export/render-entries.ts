import { getExportRenderer, summariseReport } from '../../src';
import type { ExportFormat, JournalEntry, PracticeSession } from '../../src';

export function renderEntries(
  format: ExportFormat,
  entries: JournalEntry[],
  sessions: PracticeSession[] = [],
) {
  const { renderEntry, renderSession, renderDocument } = getExportRenderer(format, false);
  return renderDocument({
    title: 'Thought journal',
    subtitle: '2 January to 8 January 2027',
    summary: summariseReport(entries, sessions),
    entryBlocks: entries.map((entry) => renderEntry(entry)),
    sessionBlocks: sessions.map((session) => renderSession(session)),
  });
}
