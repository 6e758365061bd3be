import { buildSession } from '@cbt/core/test/builders';

import {
  loadExerciseActivity,
  selectExerciseSessions,
  selectSessions,
} from '../../src/storage/sessions';
import { openTestStorage } from '../support/open-test-storage';

const EXERCISE_ID = 'anx-box-breath';

function buildRatedSessions(...moodsAfter: number[]) {
  return moodsAfter.map((moodAfter) => buildSession({ moodBefore: 3, moodAfter }));
}

describe('loadExerciseActivity', () => {
  it('counts only the finished sessions of the exercise', async () => {
    const sessions = [
      buildSession(),
      buildSession({ finishedAt: undefined }),
      buildSession({ exerciseId: 'mnd-five-senses' }),
    ];
    const { storage } = await openTestStorage({ records: { sessions } });

    const activity = await loadExerciseActivity(storage, EXERCISE_ID);

    expect(activity.finishedCount).toBe(1);
  });

  it('averages three complete pairs of ratings', async () => {
    const sessions = [...buildRatedSessions(2, 6, 7), buildSession({ moodAfter: 10 })];
    const { storage } = await openTestStorage({ records: { sessions } });

    const activity = await loadExerciseActivity(storage, EXERCISE_ID);

    expect(activity.moodChange).toEqual({ average: 2, pairCount: 3 });
  });

  it('has no mood change from two complete pairs', async () => {
    const sessions = [...buildRatedSessions(6, 7), buildSession({ moodBefore: 1 })];
    const { storage } = await openTestStorage({ records: { sessions } });

    const activity = await loadExerciseActivity(storage, EXERCISE_ID);

    expect(activity.moodChange).toBeUndefined();
  });

  it('loads the other sessions when one is corrupt', async () => {
    const sessions = [buildSession({ id: 'corrupt' }), buildSession({ id: 'valid' })];
    const { storage, databaseFile } = await openTestStorage({ records: { sessions } });
    const connection = await databaseFile.open();
    await connection.execute(`UPDATE sessions SET json = '{' WHERE id = 'corrupt'`);

    const activity = await loadExerciseActivity(storage, EXERCISE_ID);

    expect(activity.recentSessionIds).toEqual(['valid']);
  });
});

describe('session selections', () => {
  it.each([
    ['sessions_by_date', selectSessions('finished')],
    ['sessions_by_exercise', selectExerciseSessions(EXERCISE_ID, 'finished')],
  ])(
    'filters and orders by the index %s alone',
    async (indexName, { where, orderBy, parameters }) => {
      const { storage } = await openTestStorage();

      const plan = await storage.query(
        `EXPLAIN QUERY PLAN SELECT id FROM sessions WHERE ${where} ORDER BY ${orderBy}`,
        parameters,
      );

      expect(plan.map(({ detail }) => detail)).toEqual([expect.stringContaining(indexName)]);
    },
  );
});
