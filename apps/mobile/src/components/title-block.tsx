import type { ReactElement } from 'react';

import { Column } from '../ui/layout';
import { Text } from '../ui/text';

interface TitleBlockProps {
  title: string;
  subtitle?: string;
  /** The largest scale at which the longest word fits its row on a 320-point screen. */
  maxFontScale: number;
  maxTitleLines?: number;
}

/** The text of a row, between its picture or badge and its trailing control. */
export function TitleBlock({
  title,
  subtitle,
  maxFontScale,
  maxTitleLines,
}: TitleBlockProps): ReactElement {
  return (
    <Column fill>
      <Text variant="bodyStrong" numberOfLines={maxTitleLines} maxFontSizeMultiplier={maxFontScale}>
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
