import type { Selection } from './record-sql';

/** Unfinished plans first, each group from the most recently changed. */
export const allPlansSelection: Selection = { orderBy: 'status DESC, sort_key DESC' };

/** The unfinished plan that changed most recently. */
export const currentPlanSelection: Selection = {
  where: "status = 'started'",
  orderBy: 'sort_key DESC',
  limit: 1,
};
