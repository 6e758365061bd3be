import type { ReactElement } from 'react';

import { Text } from '../ui/text';
import { COMPACT_FONT_SCALE } from '../ui/tokens';

/** A centred line of small print in a bar that does not scroll. */
export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text
      variant="footnote"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {children}
    </Text>
  );
}
