import type { PlanId } from '@cbt/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { PLAN_OPTION_HEIGHT, PlanOption } from './plan-option';
import type { PlansQuery } from './use-plans';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Skeleton } from '../../ui/skeleton';
import { radii } from '../../ui/tokens';

interface PlanPickerProps {
  query: PlansQuery;
  value: PlanId | undefined;
  disabled: boolean;
  onChange: (planId: PlanId) => void;
}

export function PlanPicker({ query, value, disabled, onChange }: PlanPickerProps): ReactElement {
  if (query.status === 'offline') {
    return (
      <Notice
        icon={WifiOff}
        title="You’re offline"
        message="Prices will appear when you’re back online."
      />
    );
  }
  if (query.status === 'failed') {
    return (
      <Notice
        icon={CloudOff}
        title="Prices aren’t available"
        message="We couldn’t reach the store just now."
        action={{ label: 'Try again', icon: RotateCw, onPress: query.retry }}
      />
    );
  }
  if (query.status === 'loading') {
    return (
      <Column accessible role="progressbar" aria-label="Loading prices" gap="md">
        <Skeleton height={PLAN_OPTION_HEIGHT} radius={radii.card} />
        <Skeleton height={PLAN_OPTION_HEIGHT} radius={radii.card} />
      </Column>
    );
  }

  const yearlyPlan = query.plans.find((plan) => plan.id === 'yearly');
  const monthlyPlan = query.plans.find((plan) => plan.id === 'monthly');
  const orderedPlans = [yearlyPlan, monthlyPlan].filter((plan) => plan !== undefined);
  return (
    <Column role="radiogroup" aria-label="Plans" gap="md">
      {orderedPlans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          monthlyPrice={monthlyPlan?.price}
          isSelected={plan.id === value}
          disabled={disabled}
          onPress={() => onChange(plan.id)}
        />
      ))}
    </Column>
  );
}
