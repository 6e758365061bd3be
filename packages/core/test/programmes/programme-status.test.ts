import { describe, expect, it } from 'vitest';

import {
  addCompletedDay,
  focusAreas,
  getProgrammeStatus,
  listProgrammeStatuses,
  selectCurrentProgramme,
} from '../../src';
import { buildProgrammeProgress, TEST_NOW, TEST_TODAY } from '../builders';

function selectArea(chosenAreas, progressRecords) {
  return selectCurrentProgramme(chosenAreas, progressRecords, TEST_TODAY)?.programme.focusArea;
}

describe('addCompletedDay', () => {
  it('changes nothing if the day is already complete', () => {
    const progress = buildProgrammeProgress('stress', 2);

    expect(addCompletedDay(progress, 1, TEST_NOW)).toEqual(progress);
  });
});

describe('getProgrammeStatus', () => {
  it('continues with the next day after months away', () => {
    const progress = buildProgrammeProgress('stress', 2, '2026-06-01');

    expect(getProgrammeStatus('stress', [progress], TEST_TODAY).nextDay.dayIndex).toBe(2);
  });

  it('returns to a day that was skipped', () => {
    const progress = addCompletedDay(buildProgrammeProgress('stress', 1), 4, TEST_NOW);

    expect(getProgrammeStatus('stress', [progress], TEST_TODAY).nextDay.dayIndex).toBe(1);
  });
});

describe('listProgrammeStatuses', () => {
  it('orders programmes as started, chosen, other and finished', () => {
    const records = [buildProgrammeProgress('anxiety', 7), buildProgrammeProgress('change', 2)];

    const statuses = listProgrammeStatuses(['mindfulness'], records, TEST_TODAY);

    expect(statuses.map(({ programme }) => programme.focusArea)).toEqual([
      'change',
      'mindfulness',
      'stress',
      'motivation',
      'anxiety',
    ]);
  });
});

describe('selectCurrentProgramme', () => {
  it('suggests the first focus area to a new user', () => {
    expect(selectArea(['change', 'stress'], [])).toBe('change');
  });

  it('suggests a programme when no focus area is chosen', () => {
    expect(selectArea([], [])).toBe('anxiety');
  });

  it('prefers the most recently used programme', () => {
    const progressRecords = [
      buildProgrammeProgress('stress', 5, '2027-01-02'),
      buildProgrammeProgress('motivation', 1, '2027-01-05'),
    ];

    expect(selectArea(['stress'], progressRecords)).toBe('motivation');
  });

  it.each([
    ['2027-01-08', 'stress'],
    ['2027-01-07', 'change'],
  ])(
    'on 8 January, after finishing the stress programme on %s, selects %s',
    (date, expectedArea) => {
      expect(selectArea(['stress', 'change'], [buildProgrammeProgress('stress', 7, date)])).toBe(
        expectedArea,
      );
    },
  );

  it('selects none when all are finished', () => {
    const progressRecords = focusAreas.map((area) => buildProgrammeProgress(area, 7));

    expect(selectArea([], progressRecords)).toBeUndefined();
  });
});
