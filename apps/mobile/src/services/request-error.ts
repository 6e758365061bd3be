export type RequestFailure =
  | 'unreachable'
  | 'timeout'
  | 'busy'
  | 'quota-exceeded'
  | 'fair-use-exceeded'
  | 'purchase-refused'
  | 'failed';

/** The error with which `AiClient` and `SubscriptionService` reject. It holds no user text. */
export class RequestError extends Error {
  readonly reason: RequestFailure;

  constructor(reason: RequestFailure) {
    super(`Request failed with reason "${reason}"`);
    this.name = 'RequestError';
    this.reason = reason;
  }
}

export function getRequestFailure(error: unknown): RequestFailure {
  return error instanceof RequestError ? error.reason : 'failed';
}
