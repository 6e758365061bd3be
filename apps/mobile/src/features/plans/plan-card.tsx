import {
  countDoneSteps,
  formatPlanProgress,
  getPlanTitle,
  isPlanFinished,
  type MiniPlan,
} from '@cbt/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TitleBlock } from '../../components/title-block';
import { TouchableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { IconBadge } from '../../ui/icon-badge';
import { Row } from '../../ui/layout';
import { StepProgress } from '../../ui/step-progress';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

export function PlanCard({ plan }: { plan: MiniPlan }): ReactElement {
  const nextStep = plan.steps.find((step) => !step.done);
  return (
    <TouchableCard onPress={() => router.navigate(`/plan/${plan.id}`)} style={{ gap: spacing.md }}>
      <Row gap="md">
        {isPlanFinished(plan) ? (
          <IconBadge icon={CircleCheck} tone="green" />
        ) : (
          <IconBadge icon={ListChecks} tone="amber" />
        )}
        <TitleBlock
          title={getPlanTitle(plan)}
          subtitle={formatPlanProgress(plan)}
          maxFontScale={1.5}
          maxTitleLines={3}
        />
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </Row>
      {nextStep && (
        <>
          <View aria-hidden>
            <StepProgress filledCount={countDoneSteps(plan)} stepCount={plan.steps.length} />
          </View>
          <Text variant="caption" numberOfLines={3}>
            {`Next: ${nextStep.text}`}
          </Text>
        </>
      )}
    </TouchableCard>
  );
}
