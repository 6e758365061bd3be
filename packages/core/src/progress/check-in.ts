import { type } from 'arktype';

import { baseRecordSchema, localDateSchema } from '../common';

export const checkInMoods = [1, 2, 3, 4, 5] as const;
export type CheckInMood = (typeof checkInMoods)[number];

export const checkInMoodLabels: Record<CheckInMood, string> = {
  1: 'Awful',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};

/** `id` equals `localDate`, so that a day has one check-in, also after a backup is merged. */
export const checkInSchema = baseRecordSchema.merge({
  localDate: localDateSchema,
  mood: type.enumerated(...checkInMoods),
  note: 'string',
});
export type CheckIn = typeof checkInSchema.infer;
