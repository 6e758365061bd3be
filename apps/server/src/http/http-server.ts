import Fastify, { type FastifyInstance } from 'fastify';

import type { ServerSettings } from '../config/server-config';
import { createLoggerOptions } from '../logging';
import { ApiError } from './api-error';
import { handleError } from './error-handler';
import { MAX_BODY_BYTES } from './parse-body';

const REQUEST_UPLOAD_TIMEOUT_MS = 60_000;

export function createHttpServer({ log, trustedProxies }: ServerSettings): FastifyInstance {
  const server = Fastify({
    logger: createLoggerOptions(log),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_UPLOAD_TIMEOUT_MS,
    trustProxy: trustedProxies,
    frameworkErrors: handleError,
    // Fastify's 503 lacks the API's error body, so a request that races the shutdown is served.
    return503OnClosing: false,
  });
  server.removeContentTypeParser('text/plain');
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'no route matches the method and path');
  });
  forbidCaching(server);
  drainConnectionsOnClose(server);
  return server;
}

/** A hook added to `scope` applies only to the routes in it and in its child scopes. */
export function addScope(
  parent: FastifyInstance,
  configure: (scope: FastifyInstance) => void,
): void {
  parent.register((scope, _options, done) => {
    configure(scope);
    done();
  });
}

/** Keeps responses out of proxies' caches and the phone's HTTP cache, which is not encrypted. */
function forbidCaching(server: FastifyInstance): void {
  server.addHook('onRequest', (_request, reply, done) => {
    void reply.header('cache-control', 'no-store');
    done();
  });
}

/**
 * `server.close()` ends only the connections that are idle at that moment. Without these hooks,
 * a request that finishes later holds the shutdown until its keep-alive timeout.
 */
function drainConnectionsOnClose(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  server.addHook('onResponse', (_request, _reply, done) => {
    if (isClosing) server.server.closeIdleConnections();
    done();
  });
}
