import { ArkErrors, type ArkError } from 'arktype';

import { ApiError } from './api-error';

/** Fits the largest valid request: 40,000 characters of chat, each as a 6-byte JSON escape. */
export const MAX_BODY_BYTES = 256 * 1024;

// The largest valid request has about 200 values. Validation is slow for each invalid one.
const MAX_VALUE_COUNT = 2000;
const MAX_REPORTED_ERRORS = 5;

/** Returns the validated body, or throws a 400 that names each invalid field. */
export function parseBody<Body>(schema: (body: unknown) => Body | ArkErrors, body: unknown): Body {
  if (hasTooManyValues(body)) {
    throw new ApiError('invalid_input', `body must hold at most ${MAX_VALUE_COUNT} JSON values`);
  }
  const result = schema(body);
  if (!(result instanceof ArkErrors)) return result;
  const descriptions = [...result].slice(0, MAX_REPORTED_ERRORS).map(describeError);
  throw new ApiError('invalid_input', descriptions.join('; '));
}

function hasTooManyValues(body: unknown): boolean {
  const values = [body];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    const children: unknown[] = Object.values(value);
    if (values.length + children.length > MAX_VALUE_COUNT) return true;
    values.push(...children);
  }
  return false;
}

// `message` quotes the received value, and so does `expected` in a union error.
function describeError(error: ArkError): string {
  const expected = error.code === 'union' ? 'one of the allowed values' : error.expected;
  return `${error.propString || 'body'} must be ${expected}`;
}
