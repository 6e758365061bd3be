import { baseRecordSchema } from '../common';

/** `id` is the exercise id. Removal sets `isFavourite`, so that an older backup cannot undo it. */
export const favouriteSchema = baseRecordSchema.merge({ isFavourite: 'boolean' });
export type Favourite = typeof favouriteSchema.infer;
