import { describe, expect, it } from 'vitest';

import { formatPeriod, PANIC_HELP_ID, summariseReport } from '../../src';
import { buildEntry, buildSession } from '../builders';

describe('summariseReport', () => {
  it('averages an emotion over the entries that rated it twice', () => {
    const entries = [
      buildEntry({ emotions: [{ name: 'sad', before: 80, after: 40 }] }),
      buildEntry({ emotions: [{ name: 'sad', before: 60, after: 30 }] }),
      buildEntry({ emotions: [{ name: 'sad', before: 10 }] }),
    ];

    expect(summariseReport(entries, []).emotions).toEqual([
      { name: 'Sad', count: 3, before: 70, after: 35 },
    ]);
  });

  it('leaves pleasant emotions out of the overall change', () => {
    const emotions = [
      { name: 'anxious', before: 80, after: 20 },
      { name: 'calm', before: 20, after: 80 },
    ];
    const entries = Array.from({ length: 3 }, () => buildEntry({ emotions }));

    expect(summariseReport(entries, []).figures).toContainEqual(
      expect.objectContaining({ label: 'Difficult emotions', value: '80 → 20' }),
    );
  });

  it('lists the most frequent thinking pattern first', () => {
    const entries = [
      buildEntry({ distortions: ['labelling', 'mind-reading'] }),
      buildEntry({ distortions: ['mind-reading'] }),
    ];

    expect(summariseReport(entries, []).distortions).toEqual([
      { title: 'Mind reading', count: 2 },
      { title: 'Labelling', count: 1 },
    ]);
  });

  it('counts Panic help apart from exercises', () => {
    const sessions = [buildSession(), buildSession(), buildSession({ exerciseId: PANIC_HELP_ID })];

    expect(summariseReport([], sessions).figures).toMatchObject([
      { label: 'Exercises', value: '2' },
      { label: 'Panic help used', value: '1' },
    ]);
  });
});

describe('formatPeriod', () => {
  it.each([
    ['2027-01-08', '8 January 2027'],
    ['2027-01-02', '2 January to 8 January 2027'],
    ['2026-12-10', '10 December 2026 to 8 January 2027'],
  ])('formats a period from %s as "%s"', (startDate, expectedText) => {
    expect(formatPeriod({ startDate, endDate: '2027-01-08' })).toBe(expectedText);
  });
});
