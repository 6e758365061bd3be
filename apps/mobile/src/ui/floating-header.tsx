import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadeIn } from './fade-in';
import { useColors } from './theme';
import { SCREEN_MARGIN } from './tokens';
import { useScreenInsets } from './use-screen-insets';

interface FloatingHeaderProps {
  /** Hides the content that has scrolled beneath the header. */
  isOpaque: boolean;
  children: ReactNode;
}

/** A header drawn over a picture. Its gradient keeps the status bar legible on any sky. */
export function FloatingHeader({ isOpaque, children }: FloatingHeaderProps): ReactElement {
  const { background } = useColors();
  return (
    <View style={[styles.header, { paddingTop: useScreenInsets().top }]}>
      <LinearGradient colors={[`${background}B3`, `${background}00`]} style={styles.layer} />
      {isOpaque && <FadeIn style={[styles.layer, { backgroundColor: background }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
