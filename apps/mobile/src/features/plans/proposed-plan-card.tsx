import { createMiniPlan, type ProposedPlan } from '@cbt/core';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { StepNumber } from './step-number';
import { confirmWrite } from '../../components/save-failure';
import { useServices } from '../../services/services';
import { addMiniPlan } from '../../storage/mini-plans';
import { useStorage } from '../../storage/storage-provider';
import { tables } from '../../storage/tables';
import { useRecord } from '../../storage/use-records';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { layoutStyles, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';

interface ProposedPlanCardProps {
  /** The id that the plan has once saved, so that saving twice makes one plan. */
  planId: string;
  proposedPlan: ProposedPlan;
}

export function ProposedPlanCard({ planId, proposedPlan }: ProposedPlanCardProps): ReactElement {
  const storage = useStorage();
  const { clock } = useServices();
  const isSaved = useRecord(tables.miniPlans, planId).data !== undefined;

  async function savePlan(): Promise<void> {
    const plan = createMiniPlan(planId, proposedPlan, clock.now());
    if (await confirmWrite(addMiniPlan(storage, plan)))
      showToast('success', 'Plan saved. You’ll find it on Home.');
  }

  return (
    <Card>
      <Row gap="sm">
        <Icon icon={isSaved ? Check : ListChecks} color="primary" size={16} />
        <Text variant="label" color="primary" style={layoutStyles.fill}>
          {isSaved ? 'Mini-plan, saved' : 'Mini-plan'}
        </Text>
      </Row>
      <Text variant="quote">{proposedPlan.title}</Text>
      {proposedPlan.steps.map((step, stepIndex) => (
        <Row key={stepIndex} accessible gap="md" align="flex-start">
          <StepNumber stepIndex={stepIndex} />
          <Text style={layoutStyles.fill}>{step.text}</Text>
        </Row>
      ))}
      <Button
        label={isSaved ? 'Open plan' : 'Save plan'}
        variant="tonal"
        haptic="selection"
        onPress={() => (isSaved ? router.navigate(`/plan/${planId}`) : void savePlan())}
        style={{ marginTop: spacing.xs }}
      />
    </Card>
  );
}
