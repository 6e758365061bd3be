// `streak_starts` holds each active day that follows an inactive day, so that the length of a streak
// is an index lookup. Triggers maintain it, and so cover every way in which a record is written.

/** A day is active if one of these tables has a row with that date and this status. */
const activeStatuses = Object.entries({ entries: 'saved', sessions: 'finished' });

function buildIsActiveSql(dateSql: string): string {
  const conditions = activeStatuses.map(
    ([tableName, status]) =>
      `EXISTS (SELECT 1 FROM ${tableName} WHERE status = '${status}' AND local_date = ${dateSql})`,
  );
  return `(${conditions.join(' OR ')})`;
}

/** A row affects only whether its own day and the next day start a streak. */
function buildRefreshSql(row: 'OLD' | 'NEW'): string {
  const dateSql = `${row}.local_date`;
  const nextDateSql = `date(${dateSql}, '+1 day')`;
  return `
    DELETE FROM streak_starts WHERE local_date IN (${dateSql}, ${nextDateSql});
    INSERT INTO streak_starts
      SELECT candidate_date FROM (SELECT ${dateSql} AS candidate_date UNION SELECT ${nextDateSql})
      WHERE ${buildIsActiveSql('candidate_date')}
        AND NOT ${buildIsActiveSql("date(candidate_date, '-1 day')")};`;
}

const createTriggers = activeStatuses.map(
  ([tableName, status]) => `
    CREATE TRIGGER ${tableName}_inserted AFTER INSERT ON ${tableName}
    WHEN NEW.status = '${status}'
    BEGIN ${buildRefreshSql('NEW')} END;

    CREATE TRIGGER ${tableName}_updated AFTER UPDATE ON ${tableName}
    WHEN '${status}' IN (OLD.status, NEW.status)
      AND (OLD.status, OLD.local_date) IS NOT (NEW.status, NEW.local_date)
    BEGIN ${buildRefreshSql('OLD')} ${buildRefreshSql('NEW')} END;

    CREATE TRIGGER ${tableName}_deleted AFTER DELETE ON ${tableName}
    WHEN OLD.status = '${status}'
    BEGIN ${buildRefreshSql('OLD')} END;`,
);

export const createStreakStartsSql = `
  CREATE TABLE streak_starts (local_date TEXT PRIMARY KEY) WITHOUT ROWID;
  ${createTriggers.join('')}
`;
