import { reportRequestSchema } from '@cbt/core';
import type { FastifyInstance } from 'fastify';

import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { parseBody } from '../http/parse-body';

export function registerReportRoutes(
  scope: FastifyInstance,
  { database, clock }: { database: Database; clock: Clock },
): void {
  scope.post('/v1/reports', async (request, reply) => {
    const report = parseBody(reportRequestSchema, request.body);
    await database
      .insertInto('reports')
      .values({
        reason: report.reason,
        // PostgreSQL's text type cannot hold U+0000.
        reply: report.reply?.replaceAll('\0', '\uFFFD'),
        createdAt: clock.now(),
      })
      .execute();
    return reply.code(204).send();
  });
}
