import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { renderEntries } from './render-entries';
import { getExportRenderer, isBlank, PANIC_HELP_ID } from '../../src';
import { anySavedEntry, anyText } from '../arbitraries';
import { buildAnalysis, buildEntry, buildSession } from '../builders';

describe('the report', () => {
  it.each(['pdf', 'text', 'markdown'] as const)(
    'orders summary, thought records and practice in %s',
    (format) => {
      const report = renderEntries(format, [buildEntry()], [buildSession()]);

      expect(report).toMatch(/Summary[^]*Thought records[^]*My manager[^]*Practice[^]*Box breath/i);
    },
  );

  it('gives the ratings before and after', () => {
    const entry = buildEntry({ emotions: [{ name: 'anxious', before: 80, after: 0 }] });

    expect(renderEntries('text', [entry])).toContain('Anxious: 80 before, 0 after (out of 100)');
  });

  it('labels the ratings of Panic help as intensity', () => {
    const session = buildSession({
      exerciseId: PANIC_HELP_ID,
      intensityBefore: 9,
      intensityAfter: 4,
    });

    expect(renderEntries('text', [], [session])).toContain('Panic intensity:\n  9 before, 4 after');
  });

  it('omits the time of a backdated entry', () => {
    const report = renderEntries('markdown', [buildEntry({ localDate: '2027-01-03' })]);

    expect(report).toContain('### Sunday 3 January 2027\n');
  });

  it('marks an analysis of text that has since been edited', () => {
    const { renderEntry } = getExportRenderer('text', true);

    const block = renderEntry(buildEntry({ situation: 'Edited.' }), buildAnalysis());

    expect(block).toContain('AI analysis of an earlier version');
  });
});

describe('user text stays text', () => {
  function listHtmlTags(text: string) {
    const entry = buildEntry({
      situation: text,
      emotions: [{ name: text, before: 1 }],
      distortions: [text],
    });
    const session = buildSession({ note: text, answers: [{ answerId: 'a', label: text, text }] });
    const analysis = buildAnalysis({ breakdown: text, insights: [text] });
    const analysisHtml = getExportRenderer('pdf', true).renderEntry(entry, analysis);
    return (renderEntries('pdf', [entry], [session]) + analysisHtml).match(/<[^>]*>/g);
  }

  it('adds no tag to the HTML', () => {
    const expectedTags = listHtmlTags('plain');
    const nonBlankText = anyText.filter((text) => !isBlank(text));

    fc.assert(
      fc.property(nonBlankText, (text) => {
        expect(listHtmlTags(text)).toEqual(expectedTags);
      }),
    );
  });

  it.each([
    ['# Heading', '\\# Heading'],
    ['![alt](image.png)', '!\\[alt\\](image.png)'],
    ['<b>bold</b> &amp;', '\\<b\\>bold\\</b\\> \\&amp;'],
    ['*a* _b_ `c` ~~d~~', '\\*a\\* \\_b\\_ \\`c\\` \\~\\~d\\~\\~'],
    ['- item', '\\- item'],
    ['1. item', '1\\. item'],
    ['title\n===', 'title  \n\\==='],
    ['    code', '&#32;   code'],
    ['A one-to-one (at 9.30).', 'A one-to-one (at 9.30).'],
  ])('writes %j to Markdown as %j', (situation, expectedText) => {
    const markdown = renderEntries('markdown', [buildEntry({ situation })]);

    expect(markdown).toContain(`**Situation**  \n${expectedText}\n`);
  });

  it('starts no CSV cell with a formula character', () => {
    fc.assert(
      fc.property(anySavedEntry, (entry) => {
        const csv = renderEntries('csv', [entry]);
        const cells = Papa.parse<string[]>(csv, { delimiter: ',' }).data.flat();

        expect(cells.filter((cell) => /^(?:\s*[=+\-@]|[\t\r])/.test(cell))).toEqual([]);
      }),
    );
  });
});
