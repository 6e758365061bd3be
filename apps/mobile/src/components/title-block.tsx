import type { ReactElement } from 'react';

import { Column } from '../ui/layout';
import { Text } from '../ui/text';

interface TitleBlockProps {
  title: string;
  subtitle?: string;
  /** The largest scale at which the longest word fits its row on a 320-point screen. */
  maxFontScale: number;
}

/** The text of a row, between its picture or badge and its trailing control. */
export function TitleBlock({ title, subtitle, maxFontScale }: TitleBlockProps): ReactElement {
  return (
    <Column fill>
      <Text variant="bodyStrong" maxFontSizeMultiplier={maxFontScale}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
          {subtitle}
        </Text>
      )}
    </Column>
  );
}
