export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute: (sql: string) => Promise<void>;
  run: (sql: string, parameters: SqlValue[]) => Promise<void>;
  query: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

/** The encrypted database file and its key. */
export interface DatabaseFile {
  /** Creates the file and its key on first use. Rejects if the file exists without its key. */
  open: () => Promise<SqlConnection>;
  /** Keeps the closed file and its key under another name, so that `open` starts a new file. */
  archive: () => Promise<void>;
  /** Deletes the closed file, every archived file and all their keys. */
  deleteAll: () => Promise<void>;
}
