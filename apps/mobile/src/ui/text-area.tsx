import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextInput, type TextInputProps } from './text-input';
import { spacing, typography } from './tokens';

export interface TextAreaProps extends Omit<TextInputProps, 'style'> {
  value: string;
  minLines?: number;
  /** Longer text scrolls inside the field. Without it the field grows with its text. */
  maxLines?: number;
}

const VERTICAL_PADDING = 13;

function calculateHeight(lineCount: number): number {
  return lineCount * typography.body.lineHeight + 2 * VERTICAL_PADDING;
}

export function TextArea({ minLines = 2, maxLines, ...props }: TextAreaProps): ReactElement {
  const heightLimits = {
    minHeight: calculateHeight(minLines),
    maxHeight: maxLines && calculateHeight(maxLines),
  };
  return (
    <TextInput
      multiline
      scrollEnabled={maxLines !== undefined}
      textAlignVertical="top"
      style={[styles.input, heightLimits]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    lineHeight: typography.body.lineHeight,
    paddingHorizontal: spacing.lg,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
  },
});
