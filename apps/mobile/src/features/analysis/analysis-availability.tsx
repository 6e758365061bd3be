import { formatCount } from '@cbt/core';
import type { ReactElement } from 'react';

import { Footnote } from '../../components/footnote';
import { useAiQuota } from '../../components/use-ai-quota';
import { useIsOnline } from '../../services/use-device-state';

function describeAvailability(isOnline: boolean, remainingCount?: number): string | undefined {
  if (!isOnline) return 'You’re offline. Analysis needs a connection.';
  if (remainingCount === undefined) return undefined;
  if (remainingCount === 0) return 'Your next free analysis is on Monday';
  return `${formatCount(remainingCount, 'free analysis', 'free analyses')} left this week`;
}

/** Says whether an analysis can be requested. A subscriber who is online sees nothing. */
export function AnalysisAvailability(): ReactElement | null {
  const text = describeAvailability(useIsOnline(), useAiQuota('analysis').remainingCount);
  if (text === undefined) return null;
  return <Footnote>{text}</Footnote>;
}
