import type { DatabaseFile } from '../../src/services/database-file';

/** `hang` leaves the operation pending, to hold a loading state on screen. */
type Fault = 'fail' | 'hang';

interface DatabaseFaults {
  open?: Fault;
  read?: Fault;
  write?: Fault;
}

export interface FaultyDatabaseFile extends DatabaseFile {
  /** Change this at any time to affect the operations that follow. */
  faults: DatabaseFaults;
}

function applyFault<Result>(
  fault: Fault | undefined,
  operation: () => Promise<Result>,
): Promise<Result> {
  if (fault === 'fail') return Promise.reject(new Error('Injected database fault'));
  if (fault === 'hang') return new Promise(() => undefined);
  return operation();
}

/** Wraps a real database file so that its operations can be made to fail. */
export function createFaultyDatabaseFile(
  databaseFile: DatabaseFile,
  faults: DatabaseFaults = {},
): FaultyDatabaseFile {
  return {
    faults,
    deleteAll: databaseFile.deleteAll,
    archive: async () => {
      await databaseFile.archive();
      faults.open = undefined;
    },
    open: async () => {
      const connection = await applyFault(faults.open, databaseFile.open);
      return {
        ...connection,
        run: (sql, parameters) => applyFault(faults.write, () => connection.run(sql, parameters)),
        query: (sql, parameters) =>
          applyFault(faults.read, () => connection.query(sql, parameters)),
      };
    },
  };
}
