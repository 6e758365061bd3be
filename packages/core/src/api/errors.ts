import { type } from 'arktype';

export const apiErrorStatuses = {
  invalid_input: 400,
  purchase_refused: 400,
  unauthorised: 401,
  quota_exceeded: 402,
  not_found: 404,
  too_large: 413,
  busy: 429,
  fair_use_exceeded: 429,
  internal_error: 500,
  engine_failure: 502,
  engine_timeout: 503,
  unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof apiErrorStatuses;

/** `code` is any string, so that an installed app tolerates codes from a newer server. */
export const apiErrorBodySchema = type({ code: 'string', message: 'string' });
export type ApiErrorBody = typeof apiErrorBodySchema.infer;
