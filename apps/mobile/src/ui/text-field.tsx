import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CharacterCount } from './character-count';
import { FieldError } from './field-error';
import { Column } from './layout';
import { Text } from './text';
import { TextArea, type TextAreaProps } from './text-area';
import { TextInput } from './text-input';
import { useColors } from './theme';
import { radii, spacing } from './tokens';

interface TextFieldProps extends TextAreaProps {
  /** `hidden` is for a field whose question is already on the screen. */
  labelVariant?: 'heading' | 'bodyStrong' | 'hidden';
  hint?: string;
  error?: string;
  /** Shows a count near the limit. Longer text is kept; the form's rules refuse it. */
  characterLimit?: number;
}

export function TextField({
  labelVariant = 'bodyStrong',
  hint,
  error,
  characterLimit,
  multiline,
  minLines,
  maxLines,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const borderColor = error === undefined ? validBorderColor : colors.danger;
  const inputProps: TextAreaProps = {
    ...props,
    accessibilityHint: error ?? hint,
    onFocus: (event) => {
      setIsFocused(true);
      props.onFocus?.(event);
    },
    onBlur: (event) => {
      setIsFocused(false);
      props.onBlur?.(event);
    },
  };

  return (
    <Column gap="sm">
      {labelVariant !== 'hidden' && <Text variant={labelVariant}>{props.label}</Text>}
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {hint}
        </Text>
      )}
      <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
        {multiline ? (
          <TextArea minLines={minLines} maxLines={maxLines} {...inputProps} />
        ) : (
          <TextInput style={styles.singleLine} {...inputProps} />
        )}
      </View>
      {characterLimit !== undefined && (
        <CharacterCount length={props.value.length} limit={characterLimit} />
      )}
      {error !== undefined && <FieldError message={error} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -spacing.xs },
  frame: { borderRadius: radii.field, borderWidth: 1 },
  singleLine: { minHeight: 50, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
