import { countDoneSteps, formatPlanProgress, isPlanFinished, type MiniPlan } from '@cbt/core';
import Sprout from 'lucide-react-native/icons/sprout';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { TitleBlock } from '../../components/title-block';
import { useServices } from '../../services/services';
import { Card } from '../../ui/card';
import { FadeIn } from '../../ui/fade-in';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { StepProgress } from '../../ui/step-progress';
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
        <TitleBlock
          title={formatPlanProgress(plan)}
          subtitle={isFinished ? 'You saw it through.' : 'Go at your own pace.'}
          maxFontScale={1.5}
        />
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
