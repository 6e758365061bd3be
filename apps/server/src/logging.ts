import type { FastifyRequest, FastifyServerOptions, LogLevel } from 'fastify';

import { ApiError } from './http/api-error';

export interface LogOptions {
  level: LogLevel;
  /** Defaults to standard output. */
  stream?: { write(line: string): void };
}

type SerialisedError = {
  type: string;
  message: string;
  stack: string;
  code?: unknown;
  cause?: SerialisedError;
};

const REDACTED = '[redacted]';

/** Logs only listed fields: Fastify's defaults include the client's address and the URL. */
export function createLoggerOptions(options: LogOptions): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: {
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions.url,
      }),
      err: serialiseError,
    },
  };
}

// Libraries quote their input in error messages, so only an ApiError's message is logged.
function serialiseError(error: unknown): SerialisedError {
  if (!(error instanceof Error)) return { type: typeof error, message: REDACTED, stack: '' };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: error instanceof ApiError ? error.message : REDACTED,
    stack: getStackFrames(error),
    cause: error.cause === undefined ? undefined : serialiseError(error.cause),
  };
}

function getStackFrames({ stack = '', message }: Error): string {
  const messageLineCount = message.split('\n').length;
  return stack.split('\n').slice(messageLineCount).join('\n');
}
