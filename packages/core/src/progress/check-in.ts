import { baseRecordSchema, localDateSchema } from '../common';

/** `id` equals `localDate`, so that a day has one check-in, also after a backup is merged. */
export const checkInSchema = baseRecordSchema.merge({
  localDate: localDateSchema,
  mood: '1 | 2 | 3 | 4 | 5',
  note: 'string',
});
export type CheckIn = typeof checkInSchema.infer;
