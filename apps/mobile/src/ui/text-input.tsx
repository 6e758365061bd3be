import { useState, type ReactElement, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  Platform,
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

/**
 * Follows `value`, but can be set ahead of it. In a sheet, `value` arrives one commit after the
 * keystroke. React Native would restore the old text meanwhile, which moves the caret.
 */
function useDisplayedText(value?: string): [string | undefined, (text: string) => void] {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return [text, setText];
}

/** A themed input with no frame. It has no `maxLength`, which would cut pasted text. */
export function TextInput({
  label,
  value,
  onChangeText,
  style,
  ...props
}: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [displayedText, setDisplayedText] = useDisplayedText(value);

  function handleChangeText(text: string): void {
    setDisplayedText(text);
    onChangeText?.(text);
  }

  return (
    <NativeTextInput
      accessibilityLabel={label}
      value={displayedText}
      onChangeText={handleChangeText}
      // Autofill services would otherwise receive private text.
      autoComplete="off"
      importantForAutofill="no"
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      // The caret on iOS. Android would also paint the selection in it, hiding the text.
      selectionColor={Platform.select({ ios: colors.primary })}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: typography.body.fontFamily, fontSize: typography.body.fontSize, padding: 0 },
});
