import type { PlanId } from '@cbt/core';

export const planLabels: Record<PlanId, { title: string; period: string }> = {
  yearly: { title: 'Yearly', period: 'year' },
  monthly: { title: 'Monthly', period: 'month' },
};
