import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { MIN_TOUCH_SIZE, spacing } from '../../../ui/tokens';
import { OptionsButton } from '../options-button';

interface ReplyTextProps {
  text: string;
  onOpenOptions?: () => void;
}

/** Reserves the button's space, so that the lines of a streamed reply stay put when it is stored. */
export function ReplyText({ text, onOpenOptions }: ReplyTextProps): ReactElement {
  return (
    <Row style={styles.row}>
      <Text accessibilityLabel={`AI guide: ${text}`} style={layoutStyles.fill}>
        {text}
      </Text>
      <View style={styles.options}>
        {onOpenOptions && <OptionsButton label="Options for this reply" onPress={onOpenOptions} />}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.md },
  options: { alignSelf: 'flex-end', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
