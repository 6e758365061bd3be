import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { useTheme } from '../theme';
import { scenes } from './scenes';

export type SceneName = keyof typeof scenes;

interface FrameProps {
  /** Sets the size and the corners. The drawing is cropped to fill them. */
  style: StyleProp<ViewStyle>;
}

const DARK_THEME_OPACITY = 0.88;

export function IllustrationFrame({
  style,
  children,
}: PropsWithChildren<FrameProps>): ReactElement {
  const { isDark } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, isDark && { opacity: DARK_THEME_OPACITY }, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 240"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Svg>
    </View>
  );
}

export function Illustration({ scene, style }: FrameProps & { scene: SceneName }): ReactElement {
  const Scene = scenes[scene];
  return (
    <IllustrationFrame style={style}>
      <Scene />
    </IllustrationFrame>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
