import { createMiniPlan, generateId } from '@cbt/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PlanEditor } from './plan-editor';
import { useServices } from '../../../services/services';
import { saveDraftPlan, saveMiniPlan } from '../../../storage/mini-plans';
import { navigateBack } from '../../../ui/navigate-back';
import { PlanLoader } from '../plan-loader';

export function NewPlanScreen(): ReactElement {
  const { clock } = useServices();
  const [plan] = useState(() =>
    createMiniPlan(generateId(), { title: '', steps: [] }, clock.now()),
  );
  return (
    <PlanEditor
      title="New plan"
      plan={plan}
      savePlan={saveDraftPlan}
      onDone={() => router.replace(`/plan/${plan.id}`)}
    />
  );
}

export function EditPlanScreen(): ReactElement {
  return (
    <PlanLoader
      renderPlan={(plan) => (
        <PlanEditor title="Edit plan" plan={plan} savePlan={saveMiniPlan} onDone={navigateBack} />
      )}
    />
  );
}
