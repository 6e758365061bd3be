import { type } from 'arktype';
import { v4 as generateUuid } from 'uuid';

/** The output format of `Date.toISOString`, in which string order equals time order. */
export const timestampSchema = type(/^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/).narrow(
  (value, context) => !Number.isNaN(Date.parse(value)) || context.mustBe('a valid timestamp'),
);

export const baseRecordSchema = type({ id: 'string > 0', updatedAt: timestampSchema });
export type BaseRecord = typeof baseRecordSchema.infer;

export function generateId(): string {
  return generateUuid();
}
