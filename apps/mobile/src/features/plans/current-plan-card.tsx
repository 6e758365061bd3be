import type { ReactElement } from 'react';

import { PlanCard } from './plan-card';
import { currentPlanSelection } from '../../storage/mini-plans';
import { tables } from '../../storage/tables';
import { useRecords } from '../../storage/use-records';

/** Renders nothing unless a plan has a step left to do. */
export function CurrentPlanCard(): ReactElement | null {
  const plan = useRecords(tables.miniPlans, currentPlanSelection).data?.[0];
  return plan ? <PlanCard plan={plan} /> : null;
}
