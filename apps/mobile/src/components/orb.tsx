import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { themes, ThemeContext } from '../ui/theme';

interface OrbProps {
  size: number;
  /** Centred on the orb. Give it the colour `onPrimary`, which is dark here in every theme. */
  children?: ReactNode;
}

const HALO_COLOR = '#8FD6C8';

export function Orb({ size, children }: OrbProps): ReactElement {
  const gradientId = useId();
  return (
    <View style={[styles.orb, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Defs>
            <RadialGradient id={gradientId} cx="35%" cy="28%" fx="35%" fy="28%" r="85%">
              <Stop offset="0" stopColor="#F1FBF2" />
              <Stop offset="0.55" stopColor="#A9E4D3" />
              <Stop offset="1" stopColor="#72C2BC" />
            </RadialGradient>
          </Defs>
          <Circle cx={50} cy={50} r={50} fill={HALO_COLOR} opacity={0.1} />
          <Circle cx={50} cy={50} r={41} fill={HALO_COLOR} opacity={0.22} />
          <Circle cx={50} cy={50} r={31} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <ThemeContext value={themes.panic}>{children}</ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({ orb: { alignItems: 'center', justifyContent: 'center' } });
