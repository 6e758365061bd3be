import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { useColors } from './theme';
import { radii } from './tokens';

/** The circle of a checkbox or radio row. The row carries the role and the state. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const colors = useColors();
  const colorStyle = isSelected
    ? { borderColor: colors.primary, backgroundColor: colors.primary }
    : { borderColor: colors.outline };
  return (
    <View style={[styles.mark, colorStyle]}>
      {isSelected && <Icon icon={Check} color="onPrimary" size={16} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
  },
});
