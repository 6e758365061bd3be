import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { navigateBack } from './navigate-back';
import { Text } from './text';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from './tokens';

interface HeaderProps {
  title?: string;
  titleAlign?: 'center' | 'left';
  exit?: 'back' | 'close';
  /** The exit button's accessible name, if "Back" or "Close" does not fit. */
  exitLabel?: string;
  onExit?: () => void;
  /** Makes the exit button stand out over a picture. */
  isOverPicture?: boolean;
  actions?: ReactNode;
  /** Replaces the title. */
  children?: ReactNode;
}

const exitButtons = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

/** The bar at the top of a screen that is not a tab. */
export function Header({
  title,
  titleAlign = 'center',
  exit = 'back',
  exitLabel = exitButtons[exit].label,
  onExit = navigateBack,
  isOverPicture,
  actions,
  children,
}: HeaderProps): ReactElement {
  return (
    <Row gap="md" style={styles.bar}>
      <IconButton
        icon={exitButtons[exit].icon}
        label={exitLabel}
        variant={isOverPicture ? 'surface' : 'muted'}
        onPress={onExit}
      />
      <Column fill style={styles.centre}>
        {title !== undefined && (
          <Text
            variant="bodyStrong"
            accessibilityRole="header"
            align={titleAlign}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {children}
      </Column>
      <Row gap="sm" justify="flex-end" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -spacing.xs, paddingVertical: spacing.sm, pointerEvents: 'box-none' },
  centre: { pointerEvents: 'box-none' },
  actions: { minWidth: MIN_TOUCH_SIZE },
});
