import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { TextInput } from './text-input';
import { useColors } from './theme';
import { MIN_TOUCH_SIZE, radii, spacing } from './tokens';

interface SearchFieldProps {
  label: string;
  /** Defaults to `label`. */
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const colors = useColors();
  return (
    <Row gap="sm" style={[styles.frame, { backgroundColor: colors.surfaceMuted }]}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        placeholder={props.label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton icon={X} label="Clear search" onPress={() => props.onChangeText('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.pill, paddingLeft: spacing.lg },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE + 2 },
});
