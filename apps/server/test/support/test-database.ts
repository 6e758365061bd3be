import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** Creates an empty database on the PostgreSQL server at DATABASE_URL. */
export async function createTestDatabase() {
  const adminUrl = process.env.DATABASE_URL;
  if (!adminUrl) throw new Error('DATABASE_URL must name a role that can create databases');
  const name = `cbt_test_${randomBytes(8).toString('hex')}`;
  await executeStatement(adminUrl, `CREATE DATABASE ${name}`);

  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    url: url.href,
    // No FORCE: for a role that is not a superuser, it fails while autovacuum is connected.
    drop: () => executeStatement(adminUrl, `DROP DATABASE ${name}`),
  };
}

async function executeStatement(connectionString: string, statement: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
