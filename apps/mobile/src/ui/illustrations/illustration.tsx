import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { useTheme } from '../theme';
import { AnxietyScene } from './scenes/anxiety-scene';
import { ChangeScene } from './scenes/change-scene';
import { JournalScene } from './scenes/journal-scene';
import { MindfulnessScene } from './scenes/mindfulness-scene';
import { MotivationScene } from './scenes/motivation-scene';
import { StressScene } from './scenes/stress-scene';

const scenes = {
  anxiety: AnxietyScene,
  stress: StressScene,
  motivation: MotivationScene,
  change: ChangeScene,
  mindfulness: MindfulnessScene,
  journal: JournalScene,
};

export type SceneName = keyof typeof scenes;

interface IllustrationProps {
  scene: SceneName;
  /** Sets the size and the corners. The scene is cropped to fill them. */
  style: StyleProp<ViewStyle>;
}

const DARK_THEME_OPACITY = 0.88;

export function Illustration({ scene, style }: IllustrationProps): ReactElement {
  const { isDark } = useTheme();
  const Scene = scenes[scene];
  return (
    <View aria-hidden style={[styles.frame, isDark && { opacity: DARK_THEME_OPACITY }, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 240"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Scene />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
