import { formatCount } from '@cbt/core';
import type { ReactElement } from 'react';

import { useAiQuota } from '../../../components/use-ai-quota';
import { Text } from '../../../ui/text';
import { COMPACT_FONT_SCALE } from '../../../ui/tokens';

/** Renders nothing for a subscriber. */
export function RemainingMessages(): ReactElement | null {
  const { remainingCount } = useAiQuota('message');
  if (remainingCount === undefined) return null;
  return (
    <Text
      variant="footnote"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {remainingCount === 0
        ? 'Your free messages return tomorrow'
        : `${formatCount(remainingCount, 'free message')} left today`}
    </Text>
  );
}
