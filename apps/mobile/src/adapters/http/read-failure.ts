import { apiErrorBodySchema, type ApiErrorCode } from '@cbt/core';

import type { RequestFailure } from '../../services/request-error';

const failuresByCode: ReadonlyMap<string, RequestFailure> = new Map<ApiErrorCode, RequestFailure>([
  ['busy', 'busy'],
  ['engine_timeout', 'timeout'],
  ['fair_use_exceeded', 'fair-use-exceeded'],
  ['purchase_refused', 'purchase-refused'],
  ['quota_exceeded', 'quota-exceeded'],
]);

// For a response from a proxy, or one with a code that only a newer server knows.
const failuresByStatus: Record<number, RequestFailure> = {
  408: 'timeout',
  429: 'busy',
  504: 'timeout',
};

export function findFailureByCode(code: string): RequestFailure | undefined {
  return failuresByCode.get(code);
}

export async function readFailure(response: Response): Promise<RequestFailure> {
  const body: unknown = await response.json().catch(() => undefined);
  const failure = apiErrorBodySchema.allows(body) ? findFailureByCode(body.code) : undefined;
  return failure ?? failuresByStatus[response.status] ?? 'failed';
}
