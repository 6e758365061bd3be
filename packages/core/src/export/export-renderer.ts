import type { Analysis, JournalEntry } from '../journal';
import type { PracticeSession } from '../practice';
import type { ReportSummary } from './report-summary';

export interface ExportDocument {
  title: string;
  subtitle: string;
  /** Absent when a single entry is exported. */
  summary?: ReportSummary;
  /** The results of `renderEntry` and `renderSession`, oldest first. */
  entryBlocks: string[];
  sessionBlocks: string[];
}

/** Records are rendered one by one, so that the caller can work in batches. */
export interface ExportRenderer {
  renderEntry: (entry: JournalEntry, analysis?: Analysis) => string;
  /** Absent if the format holds entries only. */
  renderSession?: (session: PracticeSession) => string;
  renderDocument: (content: ExportDocument) => string;
}
