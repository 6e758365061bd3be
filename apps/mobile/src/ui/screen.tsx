import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { FloatingHeader } from './floating-header';
import { layoutStyles } from './layout';
import { useColors } from './theme';
import { CARD_GAP, radii, SCREEN_MARGIN, spacing } from './tokens';
import { useScreenInsets } from './use-screen-insets';

interface FixedScreenProps {
  header?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

interface ScreenProps extends FixedScreenProps {
  /** A picture that reaches the top edge and scrolls with the content, beneath the header. */
  hero?: ReactNode;
  /** Fills the screen behind everything else. */
  backdrop?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

// The scroll distance after which the header of a screen with a hero becomes opaque.
const HERO_SCROLL_THRESHOLD = 48;

/** The tab bar already clears the home indicator. */
function useBottomInset(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useScreenInsets();
  return isInsideTabs ? 0 : bottom;
}

/** A screen whose content scrolls. It owns the insets, the margins and the keyboard. */
export function Screen({
  header,
  footer,
  hero,
  backdrop,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const background = { backgroundColor: useColors().background };
  const { top: topInset } = useScreenInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const contentPadding = { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) };

  return (
    <View style={[layoutStyles.fill, background]}>
      {backdrop}
      {hero ? (
        <FloatingHeader isOpaque={isScrolled}>{header}</FloatingHeader>
      ) : (
        <View style={[styles.header, { paddingTop: topInset }]}>{header}</View>
      )}
      <KeyboardAwareScrollView
        ref={scrollRef}
        onScroll={
          hero
            ? ({ nativeEvent }) =>
                setIsScrolled(nativeEvent.contentOffset.y > HERO_SCROLL_THRESHOLD)
            : undefined
        }
        bottomOffset={(footer ? footerHeight : 0) + spacing.xl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={layoutStyles.fill}
        contentContainerStyle={layoutStyles.grow}
      >
        {hero}
        <View
          style={[styles.content, contentPadding, hero ? [styles.heroPanel, background] : null]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset - spacing.md }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            { paddingBottom: bottomInset || spacing.md },
            backdrop ? null : background,
          ]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** A screen for content that scrolls by itself, such as a list. The content has no margins. */
export function FixedScreen({ header, footer, children }: FixedScreenProps): ReactElement {
  const colors = useColors();
  const { top: topInset } = useScreenInsets();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? spacing.sm - bottomInset : -bottomInset}
      style={[layoutStyles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.header, { paddingTop: topInset }]}>{header}</View>
      <View style={layoutStyles.fill}>{children}</View>
      <View style={[footer ? styles.footer : null, { paddingBottom: bottomInset }]}>{footer}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN },
  content: { flexGrow: 1, gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs },
  heroPanel: {
    marginTop: -radii.sheet,
    paddingTop: 24,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
});
