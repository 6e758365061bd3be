import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './palettes';
import { useColors } from './theme';
import { COMPACT_FONT_SCALE, typography, type TextVariant } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

// Type that is already large scales less, so that a long word still fits a narrow screen.
const maxFontScales: Partial<Record<TextVariant, number>> = {
  title: COMPACT_FONT_SCALE,
  heading: 1.6,
  quote: 1.8,
  button: COMPACT_FONT_SCALE,
  figure: 1.5,
  figureLarge: COMPACT_FONT_SCALE,
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      accessibilityRole={isHeading ? 'header' : undefined}
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
