import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type CSSAnimationProperties,
} from 'react-native-reanimated';

import { IconButton } from './icon-button';
import { Column, layoutStyles, Row } from './layout';
import { ModalLayer, ModalTitle, useKeyboardDismissal } from './modal-layer';
import { Portal } from './overlay-host';
import { SheetScroller } from './sheet-scroller';
import { useColors } from './theme';
import { radii, SCREEN_MARGIN, spacing } from './tokens';
import { useScreenInsets } from './use-screen-insets';
import { useReduceMotion } from '../services/use-device-state';

interface SheetPanelProps {
  title: string;
  /** An `IconBadge`, shown above a larger title. */
  badge?: ReactNode;
  onClose: () => void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

const DISMISS_DISTANCE = 80;

const slideAnimation: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ translateY: 480 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: 260,
  animationTimingFunction: 'ease-out',
};

function SheetPanel({ title, badge, onClose, footer, children }: SheetPanelProps): ReactElement {
  const colors = useColors();
  const insets = useScreenInsets();
  const reduceMotion = useReduceMotion();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onClose();
      dragOffset.set(withTiming(0));
    });
  const panelStyle = {
    backgroundColor: colors.background,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };

  return (
    <Animated.View
      style={[
        layoutStyles.shrink,
        { marginTop: insets.top + spacing.sm },
        !reduceMotion && slideAnimation,
      ]}
    >
      <Animated.View style={[styles.panel, panelStyle, dragStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.handleArea}>
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
          </View>
        </GestureDetector>
        <SheetScroller>
          <Row gap="md">
            <Column fill>{badge ?? <ModalTitle variant="heading">{title}</ModalTitle>}</Column>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          {badge ? <ModalTitle variant="title">{title}</ModalTitle> : null}
          {children}
        </SheetScroller>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </Animated.View>
  );
}

/** A bottom sheet. Close it before navigating: it is drawn above the whole stack. */
export function Sheet({
  isOpen,
  ...props
}: SheetPanelProps & { isOpen: boolean }): ReactElement | null {
  useKeyboardDismissal(isOpen);
  if (!isOpen) return null;
  return (
    <Portal>
      <ModalLayer label={props.title} position="flex-end" onClose={props.onClose}>
        <SheetPanel {...props} />
      </ModalLayer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
  },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: spacing.md },
  handle: { width: 40, height: 5, borderRadius: radii.pill },
  footer: { gap: spacing.xs, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
});
