import Papa from 'papaparse';

import type { Analysis, JournalEntry } from '../journal';
import {
  BYTE_ORDER_MARK,
  csvFields,
  csvHeaders,
  formatEmotionsCell,
  guardFormula,
  type CsvField,
} from './csv-format';
import type { ExportRenderer } from './export-renderer';
import {
  formatAnalysisHeading,
  listAnalysisSections,
  listDistortionTitles,
} from './report-sections';

function formatAnalysisCell(analysis: Analysis, entry: JournalEntry): string {
  const lines = listAnalysisSections(analysis).map(({ label, text }) => `${label}: ${text}`);
  return [formatAnalysisHeading(analysis, entry), ...lines].join('\n');
}

export function createCsvRenderer(hasAnalysisColumn: boolean): ExportRenderer {
  function renderRow(values: Record<CsvField, string>, analysisCell: string): string {
    const cells = csvFields.map((field) => values[field]);
    if (hasAnalysisColumn) cells.push(analysisCell);
    return `${Papa.unparse([cells.map(guardFormula)], { quotes: true })}\r\n`;
  }

  return {
    renderEntry(entry, analysis) {
      const emotions = formatEmotionsCell(entry.emotions);
      const distortions = listDistortionTitles(entry.distortions).join('; ');
      const analysisCell = analysis ? formatAnalysisCell(analysis, entry) : '';
      return renderRow({ ...entry, emotions, distortions }, analysisCell);
    },
    // Without the byte order mark, Excel reads UTF-8 as the system's legacy code page.
    renderDocument: ({ entryBlocks }) =>
      BYTE_ORDER_MARK + renderRow(csvHeaders, 'AI analysis') + entryBlocks.join(''),
  };
}
