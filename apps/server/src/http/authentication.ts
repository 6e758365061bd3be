import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';

import { ApiError } from './api-error';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireAnonId`. */
    anonId: string;
  }
}

const anonIdSchema = type('string.uuid');

export function parseBearerToken(authorization: string | undefined): string | undefined {
  return authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

/** Refuses each request in `scope` that lacks an anonymous id, before its body is read. */
export function requireAnonId(scope: FastifyInstance): void {
  scope.decorateRequest('anonId', '');
  scope.addHook('onRequest', (request, _reply, done) => {
    const anonId = parseBearerToken(request.headers.authorization)?.toLowerCase();
    if (!anonIdSchema.allows(anonId)) {
      done(new ApiError('unauthorised', 'authorization must be "Bearer" followed by a UUID'));
      return;
    }
    request.anonId = anonId;
    done();
  });
}
