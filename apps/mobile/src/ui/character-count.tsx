import type { ReactElement } from 'react';

import { Text } from './text';

const VISIBLE_FROM_RATIO = 0.9;

interface CharacterCountProps {
  length: number;
  limit: number;
}

/** Appears as the text nears its limit. */
export function CharacterCount({ length, limit }: CharacterCountProps): ReactElement | null {
  if (length < limit * VISIBLE_FROM_RATIO) return null;
  return (
    <Text variant="footnote" align="right" color={length > limit ? 'danger' : 'textSecondary'}>
      {`${length.toLocaleString('en-GB')} / ${limit.toLocaleString('en-GB')}`}
    </Text>
  );
}
