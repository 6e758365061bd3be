import type { MiniPlan } from '@cbt/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LoadFailure } from '../../components/load-failure';
import { tables } from '../../storage/tables';
import { useRecord } from '../../storage/use-records';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { SkeletonCards } from '../../ui/skeleton';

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
      {status === 'loading' && <SkeletonCards />}
      {status === 'failed' && <LoadFailure onRetry={retry} />}
      {status === 'ready' && (
        <EmptyState
          scene="search"
          title="This plan isn’t here"
          message="It may have been deleted."
          action={{ label: 'See all plans', onPress: () => router.replace('/plans') }}
        />
      )}
    </Screen>
  );
}
