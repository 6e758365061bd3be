import type { MiniPlan } from '@cbt/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryFallback } from '../../components/query-fallback';
import { tables } from '../../storage/tables';
import { useRecord } from '../../storage/use-records';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';

interface PlanLoaderProps {
  renderPlan: (plan: MiniPlan) => ReactElement;
}

/** Loads the plan that the route's `id` parameter names. */
export function PlanLoader({ renderPlan }: PlanLoaderProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { status, data: plan, retry } = useRecord(tables.miniPlans, id);
  if (plan) return renderPlan(plan);
  return (
    <Screen header={<Header title="Mini-plan" />}>
      <QueryFallback
        status={status}
        onRetry={retry}
        emptyState={{
          scene: 'search',
          title: 'This plan isn’t here',
          message: 'It may have been deleted.',
          action: { label: 'See all plans', onPress: () => router.replace('/plans') },
        }}
      />
    </Screen>
  );
}
