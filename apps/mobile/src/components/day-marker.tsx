import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/icon';
import { useColors } from '../ui/theme';
import { radii } from '../ui/tokens';

interface DayMarkerProps {
  isDone: boolean;
  isCurrent: boolean;
  /** Shown until the day is done. */
  children?: ReactNode;
}

export function DayMarker({ isDone, isCurrent, children }: DayMarkerProps): ReactElement {
  const colors = useColors();
  const pendingStyle = isCurrent
    ? { borderWidth: 2, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceMuted };
  return (
    <View style={[styles.marker, isDone ? { backgroundColor: colors.primary } : pendingStyle]}>
      {isDone ? <Icon icon={Check} color="onPrimary" size={18} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
