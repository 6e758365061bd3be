import pTimeout from 'p-timeout';

import { ApiError } from '../http/api-error';

// Apple's API client has no timeout of its own.
export const STORE_TIMEOUT_MS = 10_000;

/** Turns a store's failure or silence into a 503, after which the caller can retry. */
export async function awaitStoreResponse<Result>(response: Promise<Result>): Promise<Result> {
  try {
    return await pTimeout(response, { milliseconds: STORE_TIMEOUT_MS });
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('unavailable', 'the request to the store failed', { cause: error });
  }
}
