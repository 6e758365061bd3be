import { buildAnalysis, buildEntry, TEST_NOW } from '@cbt/core/test/builders';
import fc from 'fast-check';

import { deleteAnalyses, savePendingAnalysis } from '../../src/storage/analyses';
import {
  autosaveJournalEntry,
  deleteJournalEntry,
  saveJournalEntry,
} from '../../src/storage/journal';
import {
  allEmotionNamesQuery,
  selectEntries,
  type EntryFilter,
} from '../../src/storage/journal-queries';
import { tables } from '../../src/storage/tables';
import { openTestStorage } from '../support/open-test-storage';

const entry = buildEntry({ id: 'entry' });

describe('journal writes', () => {
  it('keeps an analysisId that arrived after the working copy was made', async () => {
    const { storage } = await openTestStorage({
      records: { entries: [{ ...entry, analysisId: 'new' }] },
    });

    await saveJournalEntry(storage, { ...entry, situation: 'Edited' });

    expect(await storage.readRecords(tables.entries)).toMatchObject([
      { situation: 'Edited', analysisId: 'new' },
    ]);
  });

  it('does not restore the analysisId of a deleted analysis', async () => {
    const analysedEntry = { ...entry, analysisId: 'old' };
    const { storage } = await openTestStorage({ records: { entries: [analysedEntry] } });
    await deleteAnalyses(storage, entry.id, TEST_NOW);

    await saveJournalEntry(storage, analysedEntry);

    expect(await storage.readRecords(tables.entries)).toEqual([entry]);
  });

  it('drops a working copy whose edits were undone', async () => {
    const { storage } = await openTestStorage({
      records: { entries: [entry], workingCopies: [{ ...entry, situation: 'Edited' }] },
    });

    await autosaveJournalEntry(storage, entry);

    expect(await storage.readRecords(tables.workingCopies)).toEqual([]);
  });

  it('does not let a late autosave turn a saved entry back into a draft', async () => {
    const { storage } = await openTestStorage({ records: { entries: [entry] } });

    await autosaveJournalEntry(storage, { ...entry, status: 'draft', situation: 'Late' });

    expect(await storage.readRecords(tables.entries)).toEqual([entry]);
  });

  it('does not let a late autosave restore a deleted entry', async () => {
    const { storage } = await openTestStorage();

    await autosaveJournalEntry(storage, entry);

    expect(await storage.readRecords(tables.entries)).toEqual([]);
  });

  it.each(['workingCopies', 'analyses'])('deletes an entry’s %s with it', async (tableKey) => {
    const { storage } = await openTestStorage({
      records: {
        entries: [entry],
        workingCopies: [entry],
        analyses: [buildAnalysis({ entryId: entry.id })],
      },
    });

    await deleteJournalEntry(storage, entry.id);

    expect(await storage.readRecords(tables[tableKey])).toEqual([]);
  });

  it('refuses a second pending analysis for one entry', async () => {
    const { storage } = await openTestStorage({ records: { entries: [entry] } });
    const savePending = () =>
      savePendingAnalysis(storage, buildAnalysis({ entryId: entry.id, state: 'pending' }));

    expect(await Promise.all([savePending(), savePending()])).toEqual([true, false]);
  });
});

describe('journal queries', () => {
  const entries = [
    buildEntry({ id: 'recent', distortions: ['labelling'] }),
    buildEntry({
      id: 'old',
      localDate: '2022-01-08',
      situation: 'Met Zoë at the CAFÉ',
      automaticThoughts: 'I’m 100% sure',
      emotions: [
        { name: 'sad', before: 50 },
        { name: 'anxious', before: 20 },
      ],
    }),
    buildEntry({ id: 'draft', status: 'draft', emotions: [{ name: 'numb', before: 5 }] }),
  ];

  async function findIds(storage, filter: EntryFilter) {
    return (await storage.loadRecords(tables.entries, selectEntries('saved', filter))).ids;
  }

  it.each([
    [{}, ['recent', 'old']],
    [{ searchText: 'cafe' }, ['old']],
    [{ searchText: ' sure ZOË ' }, ['old']],
    [{ searchText: "can't" }, ['recent']],
    [{ searchText: '%' }, ['old']],
    [{ searchText: 'cafe manager' }, []],
    [{ emotionName: 'sad' }, ['old']],
    [{ emotionName: '50' }, []],
    [{ distortionId: 'labelling' }, ['recent']],
    [{ fromDate: '2022-01-09' }, ['recent']],
    [{ emotionName: 'sad', searchText: 'manager' }, []],
  ])('selects %j as %j', async (filter, expectedIds) => {
    const { storage } = await openTestStorage({ records: { entries } });

    expect(await findIds(storage, filter)).toEqual(expectedIds);
  });

  it('finds an entry by any text that it holds', async () => {
    const { storage } = await openTestStorage();

    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (text) => {
        await saveJournalEntry(storage, { ...entry, evidenceFor: text });

        expect(await findIds(storage, { searchText: text })).toEqual([entry.id]);
      }),
    );
  });

  it('filters by emotion despite a corrupt record', async () => {
    const { storage } = await openTestStorage({ records: { entries } });
    await storage.query("UPDATE entries SET json = '{' WHERE id = 'recent' RETURNING id", []);

    expect(await findIds(storage, { emotionName: 'anxious' })).toEqual(['old']);
  });

  it('lists the emotions of saved entries, most frequent first', async () => {
    const { storage } = await openTestStorage({ records: { entries } });

    expect(await allEmotionNamesQuery.load(storage)).toEqual(['anxious', 'sad']);
  });

  it('reads the first page from an index, without sorting', async () => {
    const { storage } = await openTestStorage();
    const { where, orderBy, parameters } = selectEntries('saved');

    const plan = await storage.query(
      `EXPLAIN QUERY PLAN SELECT id FROM entries WHERE ${where} ORDER BY ${orderBy}`,
      parameters,
    );

    expect(plan).toMatchObject([{ detail: expect.stringContaining('INDEX entries_by_date') }]);
  });
});
