import { entryFieldLabels, type Analysis, type JournalEntry } from '../journal';
import type { PracticeSession } from '../practice';
import type { ExportDocument, ExportRenderer } from './export-renderer';
import { escapeHtml, renderEmotionTable, renderUserText } from './html-fragments';
import { renderHtmlSummary } from './html-summary';
import {
  describeSession,
  EMOTIONS_LABEL,
  formatAnalysisHeading,
  formatEntryHeading,
  listAnalysisSections,
  listEntrySections,
  type Section,
} from './report-sections';
import { reportStyles } from './report-styles';

const CHARACTERS_PER_LINE = 85;
const MAX_UNBROKEN_LINES = 20;

const sectionClassNames: Record<string, string> = {
  [entryFieldLabels.automaticThoughts]: 'thought',
  [entryFieldLabels.newPerspective]: 'perspective',
};

/** Keeps a short block on one page. Moving a long one would leave most of a page empty. */
function selectBreakClassName(sections: Section[]): string {
  const lineCount = sections
    .flatMap(({ text }) => text.split('\n'))
    .reduce((sum, line) => sum + 1 + Math.floor(line.length / CHARACTERS_PER_LINE), 0);
  return lineCount <= MAX_UNBROKEN_LINES ? 'unbroken' : '';
}

function renderSection({ label, text }: Section, contentHtml = renderUserText(text)): string {
  return `<dl class="${sectionClassNames[label] ?? ''}"><dt>${label}</dt><dd>${contentHtml}</dd></dl>`;
}

function renderAnalysis(analysis: Analysis, entry: JournalEntry): string {
  const sections = listAnalysisSections(analysis);
  return `<aside class="${selectBreakClassName(sections)}">
    <h4>${formatAnalysisHeading(analysis, entry)}</h4>
    ${sections.map((section) => renderSection(section)).join('')}
  </aside>`;
}

function renderEntry(entry: JournalEntry, analysis?: Analysis): string {
  const sections = listEntrySections(entry);
  const rows = sections.map((section) =>
    section.label === EMOTIONS_LABEL
      ? renderSection(section, renderEmotionTable(entry.emotions))
      : renderSection(section),
  );
  return `<article class="${selectBreakClassName(sections)}">
    <h3>${formatEntryHeading(entry)}</h3>${rows.join('')}
  </article>${analysis ? renderAnalysis(analysis, entry) : ''}`;
}

function renderSession(session: PracticeSession): string {
  const { date, title, ratingLabel, before, after, sections } = describeSession(session);
  const isRated = before !== undefined || after !== undefined;
  const answerRows = sections.map(
    ({ label, text }) => `<tr class="answer">
      <td></td><td colspan="4"><small>${escapeHtml(label)}</small>${renderUserText(text)}</td>
    </tr>`,
  );
  return `<tbody class="${selectBreakClassName(sections)}"><tr>
    <td>${date}</td><td><b>${escapeHtml(title)}</b></td><td>${isRated ? ratingLabel : ''}</td>
    <td class="number">${before ?? '–'}</td><td class="number">${after ?? '–'}</td>
  </tr>${answerRows.join('')}</tbody>`;
}

function renderPractice(sessionBlocks: string[]): string {
  if (sessionBlocks.length === 0) return '';
  return `<h2>Practice</h2>
    <p class="note lead">Rated from 0 to 10. A higher mood is better; a higher panic intensity is worse.</p>
    <table class="practice">
      <thead><tr>
        <th class="label">Date</th><th>Exercise</th><th class="label">Rating</th>
        <th class="number">Before</th><th class="number">After</th>
      </tr></thead>
      ${sessionBlocks.join('')}
    </table>`;
}

function renderDocument(content: ExportDocument): string {
  const { title, subtitle, summary, entryBlocks, sessionBlocks } = content;
  return `<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <title>${title}</title>
  <style>${reportStyles}</style>
</head>
<body>
  <header>
    <h1>${title}</h1>
    <p>${subtitle}</p>
    <p class="note">Private and confidential. All ratings are self-reported; this is not a clinical assessment.</p>
  </header>
  ${summary ? renderHtmlSummary(summary) : ''}
  ${summary && entryBlocks.length > 0 ? '<h2>Thought records</h2>' : ''}
  ${entryBlocks.join('')}
  ${renderPractice(sessionBlocks)}
</body>
</html>`;
}

export const htmlRenderer: ExportRenderer = { renderEntry, renderSession, renderDocument };
