import { describe, expect, it } from 'vitest';

import { mergeImportedEntry } from '../../src';
import { buildEntry, TEST_NOW } from '../builders';

const stored = buildEntry({ updatedAt: '2026-06-01T00:00:00.000Z', analysisId: 'analysis' });
const newer = buildEntry({
  id: stored.id,
  automaticThoughts: 'From the file',
  updatedAt: '2026-07-01T00:00:00.000Z',
});

describe('mergeImportedEntry', () => {
  it.each([
    ['older', '2026-05-01T00:00:00.000Z'],
    ['as old', stored.updatedAt],
    ['dated in the future', '2099-01-01T00:00:00.000Z'],
  ])('keeps the stored entry when the row is %s', (_age, updatedAt) => {
    expect(mergeImportedEntry(stored, { ...newer, updatedAt }, TEST_NOW)).toBeUndefined();
  });

  it('takes the text of a newer row', () => {
    expect(mergeImportedEntry(stored, newer, TEST_NOW).automaticThoughts).toBe('From the file');
  });

  it('keeps what a newer row does not have', () => {
    const { situation, emotions, analysisId } = stored;

    const merged = mergeImportedEntry(stored, { ...newer, situation: '', emotions: [] }, TEST_NOW);

    expect(merged).toMatchObject({ situation, emotions, analysisId });
  });
});
