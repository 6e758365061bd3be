import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useTheme } from './theme';
import { typography } from './tokens';

export interface TextInputProps extends Omit<NativeTextInputProps, 'maxLength'> {
  /** The accessible name. */
  label: string;
  ref?: Ref<NativeTextInput>;
}

/** A themed input with no frame. It has no `maxLength`, which would cut pasted text. */
export function TextInput({ label, style, ...props }: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <NativeTextInput
      accessibilityLabel={label}
      // Autofill services would otherwise receive private text.
      autoComplete="off"
      importantForAutofill="no"
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The surrounding frame shows focus, in place of an outline.
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
