import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection } from '../services/database-file';

export function createSqlConnection(database: SQLiteDatabase): SqlConnection {
  return {
    execute: (sql) => database.execAsync(sql),
    run: async (sql, parameters) => {
      await database.runAsync(sql, parameters);
    },
    query: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
