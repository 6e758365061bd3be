import { listWrittenParts, safetyPlanParts } from '@cbt/core';
import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { PartTitle } from './part-title';
import { planPrompts } from './plan-prompts';
import { LoadFailureNotice } from '../../components/load-failure-notice';
import { useSafetyPlan } from '../../storage/safety-plan';
import { TouchableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { SkeletonCards } from '../../ui/skeleton';
import { Text } from '../../ui/text';

const PREVIEW_LINE_COUNT = 4;

export function PartList(): ReactElement {
  const { status, data: texts, retry } = useSafetyPlan();
  if (status === 'failed')
    return <LoadFailureNotice title="Your plan didn’t load" onRetry={retry} />;
  if (!texts) return <SkeletonCards />;
  const writtenParts = listWrittenParts(texts);
  return (
    <>
      {safetyPlanParts.map((part) => {
        const isWritten = writtenParts.includes(part);
        return (
          <TouchableCard
            key={part}
            onPress={() => router.navigate({ pathname: '/safety-plan/edit', params: { part } })}
          >
            <PartTitle
              part={part}
              trailing={<Icon icon={isWritten ? PencilLine : Plus} color="primary" />}
            />
            {isWritten ? (
              <Text numberOfLines={PREVIEW_LINE_COUNT}>{texts[part].trim()}</Text>
            ) : (
              <Text variant="caption" color="textSecondary">
                {planPrompts[part].question}
              </Text>
            )}
          </TouchableCard>
        );
      })}
    </>
  );
}
