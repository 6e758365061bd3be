import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/icon';
import { MIN_TOUCH_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface OptionsButtonProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

/** Less prominent than an `IconButton`, because every row of a list has one. */
export function OptionsButton({ label, onPress }: OptionsButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon icon={Ellipsis} color="outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
