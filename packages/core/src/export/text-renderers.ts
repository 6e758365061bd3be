import { formatCount } from '../common';
import { MAX_INTENSITY } from '../journal';
import { MAX_RATING } from '../practice';
import type { ExportRenderer } from './export-renderer';
import {
  describeSession,
  formatAnalysisHeading,
  formatEntryHeading,
  formatRatings,
  listAnalysisSections,
  listEntrySections,
  omitBlankSections,
  type Section,
} from './report-sections';
import type { ReportSummary } from './report-summary';

interface TextSyntax {
  /** `text` is the app's own wording and needs no escaping. */
  renderHeading: (level: 1 | 2 | 3 | 4, text: string) => string;
  renderSection: (section: Section) => string;
}

const BLOCK_SEPARATOR = '\n\n';
const LINE_BREAK = /\r\n|\r|\n/;

function listSummarySections({ figures, emotions, distortions }: ReportSummary): Section[] {
  const countEntries = (count: number): string => formatCount(count, 'entry', 'entries');
  const figureLines = figures.map(({ label, value, detail }) => `${label}: ${value} (${detail})`);
  const emotionLines = emotions.map(
    ({ name, count, before, after }) =>
      `${name}: ${countEntries(count)}, on average ${formatRatings(before, after, MAX_INTENSITY)}`,
  );
  const distortionLines = distortions.map(({ title, count }) => `${title}: ${countEntries(count)}`);
  return omitBlankSections([
    { label: 'At a glance', text: figureLines.join('\n') },
    { label: 'Most frequent emotions', text: emotionLines.join('\n') },
    { label: 'Most frequent thinking patterns', text: distortionLines.join('\n') },
  ]);
}

function createTextRenderer({ renderHeading, renderSection }: TextSyntax): ExportRenderer {
  function renderRecord(level: 3 | 4, heading: string, sections: Section[]): string {
    return [renderHeading(level, heading), ...sections.map(renderSection)].join(BLOCK_SEPARATOR);
  }

  function prependHeading(heading: string, blocks: string[]): string[] {
    return blocks.length > 0 ? [renderHeading(2, heading), ...blocks] : [];
  }

  return {
    renderEntry(entry, analysis) {
      const entryBlock = renderRecord(3, formatEntryHeading(entry), listEntrySections(entry));
      if (!analysis) return entryBlock;
      const heading = formatAnalysisHeading(analysis, entry);
      return (
        entryBlock + BLOCK_SEPARATOR + renderRecord(4, heading, listAnalysisSections(analysis))
      );
    },
    renderSession(session) {
      const { date, title, ratingLabel, before, after, sections } = describeSession(session);
      const rating = { label: ratingLabel, text: formatRatings(before, after, MAX_RATING) };
      return renderRecord(3, `${date}: ${title}`, omitBlankSections([rating, ...sections]));
    },
    renderDocument({ title, subtitle, summary, entryBlocks, sessionBlocks }) {
      const summaryBlocks = summary ? listSummarySections(summary).map(renderSection) : [];
      const blocks = [
        renderHeading(1, title),
        subtitle,
        ...prependHeading('Summary', summaryBlocks),
        ...(summary ? prependHeading('Thought records', entryBlocks) : entryBlocks),
        ...prependHeading('Practice', sessionBlocks),
      ];
      return `${blocks.join(BLOCK_SEPARATOR)}\n`;
    },
  };
}

function escapeMarkdownLine(line: string): string {
  return (
    line
      .replace(/[\\`*_[\]<>&~|#$]/g, '\\$&')
      // These start a list or underline a heading only at the start of a line.
      .replace(/^[-+=:]/, '\\$&')
      .replace(/^(\d+)([.)])/, '$1\\$2')
      // A character reference is not indentation, so it cannot start a code block.
      .replace(/^[ \t]/, (whitespace) => `&#${whitespace.charCodeAt(0)};`)
  );
}

function escapeMarkdown(text: string): string {
  // Two trailing spaces keep a line break.
  return text.split(LINE_BREAK).map(escapeMarkdownLine).join('  \n');
}

export const markdownRenderer = createTextRenderer({
  renderHeading: (level, text) => `${'#'.repeat(level)} ${text}`,
  renderSection: ({ label, text }) => `**${escapeMarkdown(label)}**  \n${escapeMarkdown(text)}`,
});

export const plainTextRenderer = createTextRenderer({
  renderHeading(level, text) {
    if (level <= 2) return `${text.toUpperCase()}\n${'='.repeat(text.length)}`;
    return level === 3 ? `${text}\n${'-'.repeat(text.length)}` : text;
  },
  // Indentation sets the user's lines apart from the labels.
  renderSection: ({ label, text }) => [`${label}:`, ...text.split(LINE_BREAK)].join('\n  '),
});
