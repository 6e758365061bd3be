import { createCsvRenderer } from './csv-renderer';
import type { ExportRenderer } from './export-renderer';
import { htmlRenderer } from './html-renderer';
import { markdownRenderer, plainTextRenderer } from './text-renderers';

export type ExportFormat = 'pdf' | 'text' | 'markdown' | 'csv';

/** The phone lays out a whole PDF in memory, and this many entries already fill about 500 pages. */
export const MAX_PDF_ENTRIES = 1000;

export const exportFileTypes: Record<ExportFormat, { extension: string; mimeType: string }> = {
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
  text: { extension: 'txt', mimeType: 'text/plain' },
  markdown: { extension: 'md', mimeType: 'text/markdown' },
  csv: { extension: 'csv', mimeType: 'text/csv' },
};

/** The `pdf` renderer produces HTML, which the phone prints. */
export function getExportRenderer(format: ExportFormat, includeAnalyses: boolean): ExportRenderer {
  const renderers: Record<ExportFormat, ExportRenderer> = {
    pdf: htmlRenderer,
    text: plainTextRenderer,
    markdown: markdownRenderer,
    csv: createCsvRenderer(includeAnalyses),
  };
  return renderers[format];
}
