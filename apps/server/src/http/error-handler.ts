import { errorCodes, type FastifyReply, type FastifyRequest } from 'fastify';

import { ApiError } from './api-error';
import { MAX_BODY_BYTES } from './parse-body';
import { isDatabaseUnavailableError } from '../database/database';

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE) {
    return new ApiError('too_large', `body must be at most ${MAX_BODY_BYTES} bytes`);
  }
  if (error instanceof errorCodes.FST_ERR_BAD_URL) {
    return new ApiError('invalid_input', 'path must be a valid URL path');
  }
  if (isUnreadableBodyError(error)) {
    return new ApiError('invalid_input', 'body must be JSON with content-type application/json');
  }
  if (isDatabaseUnavailableError(error)) {
    return new ApiError('unavailable', 'the database is unavailable');
  }
  return new ApiError('internal_error', 'the server failed to process the request');
}

export function handleError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = toApiError(error);
  if (apiError.statusCode >= 500) {
    request.log.error({ err: error }, 'request failed');
  } else {
    // An invalid_input message can name an unknown key, which the client chose.
    const reason = apiError.code === 'invalid_input' ? undefined : apiError.message;
    request.log.info({ code: apiError.code, reason }, 'request refused');
  }
  void reply.code(apiError.statusCode).send(apiError.toBody());
}

/** Fastify sets a 4xx `statusCode` on each error that it meets while reading a body. */
function isUnreadableBodyError(error: unknown): boolean {
  return error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500;
}
