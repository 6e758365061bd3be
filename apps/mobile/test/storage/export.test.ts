import { buildAnalysis, buildEntry, buildSession, TEST_NOW } from '@cbt/core/test/builders';

import type { Seed } from '../../dev/seed-records';
import { BATCH_SIZE } from '../../src/storage/batches';
import { createExport, type ExportOptions, type ExportScope } from '../../src/storage/export';
import { openTestStorage } from '../support/open-test-storage';

const ALL: ExportScope = { kind: 'all' };
const textOptions: ExportOptions = {
  format: 'text',
  includePractice: true,
  includeAnswers: false,
  includeAnalyses: false,
};

async function exportRecords(records: Seed['records'], options: Partial<ExportOptions> = {}) {
  const { storage } = await openTestStorage({ records });
  const { file } = await createExport(storage, ALL, { ...textOptions, ...options }, TEST_NOW);
  return file.content;
}

describe.each(['pdf', 'text', 'markdown', 'csv'] as const)('an export as %s', (format) => {
  const entry = buildEntry({ analysisId: 'analysis' });
  const analysis = buildAnalysis({ id: 'analysis', entryId: entry.id });
  const analysedRecords = { entries: [entry], analyses: [analysis] };

  it('keeps a 4,000-character field with emoji whole', async () => {
    const situation = '👩‍👩‍👧 held on '.repeat(200).padEnd(4000, 'z');

    const content = await exportRecords({ entries: [buildEntry({ situation })] }, { format });

    expect(content).toContain(situation);
  });

  it.each([true, false])('follows includeAnalyses: %s', async (includeAnalyses) => {
    const content = await exportRecords(analysedRecords, { format, includeAnalyses });

    expect(content.includes(analysis.breakdown)).toBe(includeAnalyses);
  });
});

describe('createExport', () => {
  it('leaves out drafts and unsaved edits', async () => {
    const entry = buildEntry();
    const content = await exportRecords({
      entries: [entry, buildEntry({ status: 'draft', situation: 'Unfinished' })],
      workingCopies: [{ ...entry, situation: 'Unfinished' }],
    });

    expect(content).not.toContain('Unfinished');
  });

  it('leaves out an unfinished session', async () => {
    const content = await exportRecords({ sessions: [buildSession({ finishedAt: undefined })] });

    expect(content).not.toContain('Box breathing');
  });

  it.each([true, false])('follows includePractice: %s', async (includePractice) => {
    const content = await exportRecords({ sessions: [buildSession()] }, { includePractice });

    expect(content.includes('Box breathing')).toBe(includePractice);
  });

  it.each([true, false])('follows includeAnswers: %s', async (includeAnswers) => {
    const answers = [{ answerId: 'worry', label: 'Worry', text: 'Private answer' }];
    const sessions = [buildSession({ answers, note: 'Private note' })];

    const content = await exportRecords({ sessions }, { includeAnswers });

    expect(content.includes('Private')).toBe(includeAnswers);
  });

  it('orders entries by date across batches', async () => {
    const years = Array.from({ length: BATCH_SIZE + 5 }, (_, index) => String(1800 + index));
    const entries = years.map((year) => buildEntry({ localDate: `${year}-01-01` })).reverse();

    const content = await exportRecords({ entries }, { format: 'csv' });

    expect(content.match(/(?<=^")\d{4}/gm)).toEqual(years);
  });

  it('counts an unreadable entry that it leaves out', async () => {
    const { storage } = await openTestStorage({ records: { entries: [buildEntry()] } });
    await storage.query("UPDATE entries SET json = '{' RETURNING id", []);

    expect((await createExport(storage, ALL, textOptions, TEST_NOW)).unreadableCount).toBe(1);
  });
});
