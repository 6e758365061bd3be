import { apiErrorStatuses, type ApiErrorBody, type ApiErrorCode } from '@cbt/core';

/** An error that the client receives. `message` must not contain user text, ids or tokens. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }

  get statusCode(): number {
    return apiErrorStatuses[this.code];
  }

  toBody(): ApiErrorBody {
    return { code: this.code, message: this.message };
  }
}
