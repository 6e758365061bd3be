import type { FastifyRequest, FastifyServerOptions, LogLevel } from 'fastify';

import { ApiError } from './http/api-error';

export interface LogOptions {
  level: LogLevel;
  /** Defaults to standard output. */
  stream?: { write(line: string): void };
}

interface SerialisedError {
  [field: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

const REDACTED = '[redacted]';
// The fields in which pg, Node and the stores' libraries identify a failure.
const ERROR_CODE_FIELDS = ['code', 'status', 'httpStatusCode', 'apiError'];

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
  const codes = Object.entries(error).filter(([field]) => ERROR_CODE_FIELDS.includes(field));
  return {
    type: error.constructor.name,
    ...Object.fromEntries(codes),
    message: error instanceof ApiError ? error.message : REDACTED,
    stack: getStackFrames(error),
    cause: error.cause === undefined ? undefined : serialiseError(error.cause),
  };
}

function getStackFrames({ stack = '', message }: Error): string {
  const messageLineCount = message.split('\n').length;
  const lines = stack.split('\n').slice(messageLineCount);
  return lines.filter((line) => line.startsWith('    at ')).join('\n');
}
