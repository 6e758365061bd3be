import { describe, expect, it } from 'vitest';

import { formatRecordTime, formatRelativeDay, parseImportFile } from '../../src';
import { TEST_NOW, TEST_TODAY } from '../builders';

describe('formatRelativeDay', () => {
  it.each([
    ['2027-01-09', '9 January'],
    ['2027-01-08', 'Today'],
    ['2027-01-07', 'Yesterday'],
    ['2027-01-02', 'Saturday'],
    ['2027-01-01', '1 January'],
    ['2026-12-31', '31 December 2026'],
  ])('formats %s as "%s"', (localDate, expectedLabel) => {
    expect(formatRelativeDay(localDate, TEST_TODAY)).toBe(expectedLabel);
  });
});

describe('formatRecordTime', () => {
  it('includes the time of a record made on its own day', () => {
    expect(formatRecordTime(TEST_NOW.toISOString(), TEST_TODAY)).toBe('Today, 9:41');
  });

  it('omits the time of a backdated record', () => {
    expect(formatRecordTime(TEST_NOW.toISOString(), TEST_TODAY, '2027-01-07')).toBe('Yesterday');
  });

  it('omits the time of an entry imported with only a date', () => {
    const [entry] = parseImportFile(`Date,Automatic thoughts\n${TEST_TODAY},A thought`).entries;

    expect(formatRecordTime(entry.createdAt, TEST_TODAY, entry.localDate)).toBe('Today');
  });
});
