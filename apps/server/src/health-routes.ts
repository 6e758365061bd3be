import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import type { Database } from './database/database';
import { ApiError } from './http/api-error';

export function registerHealthRoutes(server: FastifyInstance, database: Database): void {
  // Probes arrive every few seconds, so only their failures are logged.
  const routeOptions = { logLevel: 'error' } as const;

  server.get('/health', routeOptions, () => ({ status: 'ok' }));

  // The engine is not checked: purchases and entitlements must keep working while it is down.
  server.get('/ready', routeOptions, async () => {
    try {
      await sql`SELECT 1`.execute(database);
      return { status: 'ok' };
    } catch (error) {
      throw new ApiError('unavailable', 'the database is unavailable', { cause: error });
    }
  });
}
