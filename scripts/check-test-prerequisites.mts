import pg from 'pg';

import { findChromium } from './find-chromium';

const CONNECTION_TIMEOUT_MS = 5000;

async function findDatabaseProblem(
  connectionString: string | undefined,
): Promise<string | undefined> {
  if (!connectionString)
    return 'DATABASE_URL must be set to a PostgreSQL address, such as postgres://localhost/postgres';
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    const { rowCount } = await client.query(
      'SELECT 1 FROM pg_roles WHERE rolname = current_user AND (rolcreatedb OR rolsuper)',
    );
    return rowCount
      ? undefined
      : 'The PostgreSQL role in DATABASE_URL must have the CREATEDB privilege';
  } catch (error) {
    return `PostgreSQL at DATABASE_URL refused the connection: ${String(error)}`;
  } finally {
    await client.end();
  }
}

const problem = findChromium()
  ? await findDatabaseProblem(process.env.DATABASE_URL)
  : 'Chromium must be on PATH, or CHROMIUM_PATH must name its executable';

if (problem) {
  console.error(problem);
  process.exitCode = 1;
}
