import { describe, expect, it } from 'vitest';

import { parseImportFile } from '../../src';

function parseRows(...rows: [date: string, created?: string][]) {
  const lines = rows.map(
    ([date, created = ''], index) => `"${date}","${created}",Thought ${index}`,
  );
  return parseImportFile(['Date,Created,Automatic thoughts', ...lines].join('\n'));
}

describe('date spellings', () => {
  it.each([
    '2026-12-25',
    '2026/12/25',
    '20261225',
    '25/12/2026',
    '12/25/26',
    '25.12.2026',
    '25-Dec-26',
    '25th December 2026',
    'Friday, December 25, 2026',
    '12/25/2026 11:30 PM',
    '2026-12-25T23:30:00-08:00',
    '46381',
  ])('reads %s as 25 December 2026', (date) => {
    expect(parseRows([date]).entries).toMatchObject([{ localDate: '2026-12-25' }]);
  });

  it.each([
    '2026-12-25T18:00:00.000Z',
    '2026-12-25T19:00:00+01:00',
    '2026-12-25 18:00',
    '12/25/2026 6:00:00 PM',
    '46381.75',
  ])('reads the timestamp %s as 18:00 UTC', (created) => {
    expect(parseRows(['', created]).entries).toMatchObject([
      { createdAt: '2026-12-25T18:00:00.000Z' },
    ]);
  });

  it.each(['2026-02-30', '13/13/2026', '25 Smarch 2026', '2026-12-25 25:61', '12/2026', '####'])(
    'refuses %s and quotes it',
    (date) => {
      expect(parseRows([date]).errors[0].message).toContain(`Row 2: “${date}” isn’t a date`);
    },
  );
});

describe('a date that could have the day or the month first', () => {
  it('gets a message that names the row, the value and both readings', () => {
    expect(parseRows(['01/02/2026']).errors[0].message).toBe(
      'Row 2: The date “01/02/2026” could have the day or the month first. Write it as 2026-02-01 or 2026-01-02.',
    );
  });

  it.each([
    ['25/02/2026', '2026-02-01'],
    ['02/25/2026', '2026-01-02'],
  ])('follows the order of %s in another row', (otherDate, expectedDate) => {
    expect(parseRows(['01/02/2026'], [otherDate]).entries[0].localDate).toBe(expectedDate);
  });

  it('follows the timestamp beside it', () => {
    const { entries } = parseRows(['01/02/2026', '2026-01-02T09:00:00.000Z']);

    expect(entries).toMatchObject([{ localDate: '2026-01-02' }]);
  });

  it('is refused when the other rows disagree', () => {
    const { errors } = parseRows(['01/02/2026'], ['25/02/2026'], ['02/25/2026']);

    expect(errors).toMatchObject([{ rowNumber: 2 }]);
  });
});
