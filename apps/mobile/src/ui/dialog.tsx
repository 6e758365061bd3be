import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from './button';
import { FadeIn } from './fade-in';
import { ModalLayer, ModalTitle, useKeyboardDismissal } from './modal-layer';
import { Portal } from './overlay-host';
import { Text } from './text';
import { useColors } from './theme';
import { radii, SCREEN_MARGIN, spacing } from './tokens';
import { useScreenInsets } from './use-screen-insets';

interface DialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function Dialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
}: DialogProps): ReactElement | null {
  const colors = useColors();
  const insets = useScreenInsets();
  useKeyboardDismissal(isOpen);
  if (!isOpen) return null;
  return (
    <Portal>
      <ModalLayer label={title} position="center" onClose={onCancel}>
        <FadeIn
          style={[
            styles.panel,
            {
              backgroundColor: colors.background,
              marginTop: insets.top,
              marginBottom: insets.bottom,
            },
          ]}
        >
          {/* Drawn over the opaque background, because the panic theme's surface is translucent. */}
          <View style={[styles.content, { backgroundColor: colors.surface }]}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
              <ModalTitle variant="heading">{title}</ModalTitle>
              <Text color="textSecondary">{message}</Text>
            </ScrollView>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="muted" onPress={onCancel} />
          </View>
        </FadeIn>
      </ModalLayer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  content: { flexShrink: 1, gap: spacing.sm, padding: 24 },
  text: { gap: spacing.sm, paddingBottom: spacing.md },
});
