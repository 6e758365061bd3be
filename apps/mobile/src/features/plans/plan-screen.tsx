import { getPlanTitle, isPlanFinished, type MiniPlan } from '@cbt/core';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PlanLoader } from './plan-loader';
import { PlanProgress } from './plan-progress';
import { PlanStepCard } from './plan-step-card';
import { confirmWrite } from '../../components/save-failure';
import { useServices } from '../../services/services';
import { deleteMiniPlan, togglePlanStep } from '../../storage/mini-plans';
import { useStorage } from '../../storage/storage-provider';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { FadeIn } from '../../ui/fade-in';
import { Header } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { Illustration } from '../../ui/illustrations/illustration';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { radii } from '../../ui/tokens';

function PlanChecklist({ plan }: { plan: MiniPlan }): ReactElement {
  const storage = useStorage();
  const { clock } = useServices();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const scene = isPlanFinished(plan) ? 'progress' : 'plan';
  const openEditor = (): void => router.navigate(`/plan/${plan.id}/edit`);

  function toggleStep(stepIndex: number): void {
    void confirmWrite(togglePlanStep(storage, plan.id, stepIndex, clock.now()));
  }

  async function deletePlan(): Promise<void> {
    setIsConfirmingDeletion(false);
    navigateBack();
    if (await confirmWrite(deleteMiniPlan(storage, plan.id))) showToast('success', 'Plan deleted');
  }

  const actions = (
    <>
      <IconButton icon={Pencil} label="Edit plan" onPress={openEditor} />
      <IconButton icon={Trash} label="Delete plan" onPress={() => setIsConfirmingDeletion(true)} />
    </>
  );

  return (
    <Screen header={<Header title="Mini-plan" titleAlign="left" actions={actions} />}>
      <FadeIn key={scene}>
        <Illustration scene={scene} style={styles.picture} />
      </FadeIn>
      <Text variant="title">{getPlanTitle(plan)}</Text>
      {plan.steps.length > 0 ? (
        <PlanProgress plan={plan} />
      ) : (
        <Button label="Write the first step" icon={Pencil} onPress={openEditor} />
      )}
      {plan.steps.map((step, stepIndex) => (
        <PlanStepCard key={stepIndex} step={step} onToggle={() => toggleStep(stepIndex)} />
      ))}
      <Dialog
        isOpen={isConfirmingDeletion}
        title="Delete this plan?"
        message="Its steps and your progress will be removed from this phone for good."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => void deletePlan()}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}

export function PlanScreen(): ReactElement {
  return <PlanLoader renderPlan={(plan) => <PlanChecklist plan={plan} />} />;
}

const styles = StyleSheet.create({ picture: { aspectRatio: 1.8, borderRadius: radii.card } });
