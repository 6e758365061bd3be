import { countDoneSteps, formatPlanProgress, isPlanFinished, type MiniPlan } from '@cbt/core';
import Sprout from 'lucide-react-native/icons/sprout';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../services/services';
import { Card } from '../../ui/card';
import { FadeIn } from '../../ui/fade-in';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { StepProgress } from '../../ui/step-progress';
import { Text } from '../../ui/text';
import { useHaptics } from '../../ui/use-haptics';

/** Marks the moment at which the last step is ticked, but not the opening of a finished plan. */
function useCompletionFeedback(isFinished: boolean): void {
  const { accessibility } = useServices();
  const playCue = useHaptics();
  const wasFinished = useRef(isFinished);
  useEffect(() => {
    if (isFinished && !wasFinished.current) {
      playCue('success');
      accessibility.announceText('Plan finished');
    }
    wasFinished.current = isFinished;
  }, [accessibility, playCue, isFinished]);
}

/** Has one layout for both states, so that the steps beneath do not move under the finger. */
export function PlanProgress({ plan }: { plan: MiniPlan }): ReactElement {
  const isFinished = isPlanFinished(plan);
  useCompletionFeedback(isFinished);
  return (
    <Card tone={isFinished ? 'green' : undefined}>
      <Row gap="md">
        <Column fill>
          <Text variant="bodyStrong">{formatPlanProgress(plan)}</Text>
          <Text variant="caption" color="textSecondary">
            {isFinished ? 'You saw it through.' : 'Go at your own pace.'}
          </Text>
        </Column>
        {isFinished && (
          <FadeIn>
            <Icon icon={Sprout} color="green" size={36} />
          </FadeIn>
        )}
      </Row>
      <View aria-hidden>
        <StepProgress filledCount={countDoneSteps(plan)} stepCount={plan.steps.length} />
      </View>
    </Card>
  );
}
