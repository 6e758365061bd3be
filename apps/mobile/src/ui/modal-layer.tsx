import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { FadeIn } from './fade-in';
import { layoutStyles } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { spacing } from './tokens';
import { useBackButton } from './use-back-button';
import { useInitialFocus } from './use-initial-focus';
import { useScreenInsets } from './use-screen-insets';

interface ModalLayerProps {
  /** The accessible name. */
  label: string;
  position: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

interface ModalTitleProps {
  variant: 'title' | 'heading';
  children: string;
}

/** What sheets and dialogs share: the scrim and the ways to dismiss them. */
export function ModalLayer({ label, position, onClose, children }: ModalLayerProps): ReactElement {
  const colors = useColors();
  const insets = useScreenInsets();
  useBackButton(onClose);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      // A view that is flattened away never receives VoiceOver's escape gesture.
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={layoutStyles.fill}
    >
      <FadeIn style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}>
        <Pressable
          accessible={false}
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={layoutStyles.fill}
        />
      </FadeIn>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, so the content needs no inset above it.
        keyboardVerticalOffset={spacing.sm - insets.bottom}
        style={[styles.content, { justifyContent: position }]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Takes the screen reader's focus once the layer has appeared. */
export function ModalTitle({ variant, children }: ModalTitleProps): ReactElement {
  const titleRef = useInitialFocus();
  return (
    <View ref={titleRef} accessible>
      <Text variant={variant}>{children}</Text>
    </View>
  );
}

/** Dismisses the keyboard of the screen beneath, which would cover the layer. */
export function useKeyboardDismissal(isOpen: boolean): void {
  // A layout effect runs before the portal mounts the layer, so its own fields can take focus.
  useLayoutEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);
}

const styles = StyleSheet.create({ content: { flex: 1, pointerEvents: 'box-none' } });
