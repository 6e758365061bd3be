import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { getToneColors, type Tone } from './palettes';
import { useColors } from './theme';
import { radii } from './tokens';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = 'primary', size = 44 }: IconBadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = getToneColors(tone);
  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
