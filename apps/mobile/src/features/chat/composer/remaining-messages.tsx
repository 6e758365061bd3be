import { formatCount } from '@cbt/core';
import type { ReactElement } from 'react';

import { Footnote } from '../../../components/footnote';
import { useAiQuota } from '../../../components/use-ai-quota';

/** Renders nothing for a subscriber. */
export function RemainingMessages(): ReactElement | null {
  const { remainingCount } = useAiQuota('message');
  if (remainingCount === undefined) return null;
  return (
    <Footnote>
      {remainingCount === 0
        ? 'Your free messages return tomorrow'
        : `${formatCount(remainingCount, 'free message')} left today`}
    </Footnote>
  );
}
