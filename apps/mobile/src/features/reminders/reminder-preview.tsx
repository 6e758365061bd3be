import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { reminderText } from './reminder-provider';
import { Card } from '../../ui/card';
import { IconBadge } from '../../ui/icon-badge';
import { Illustration } from '../../ui/illustrations/illustration';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../ui/tokens';

/** Shows the notification as other people could see it. */
export function ReminderPreview(): ReactElement {
  return (
    <Column
      accessible
      role="img"
      aria-label={`The reminder reads: ${reminderText.title}. ${reminderText.body}`}
      justify="flex-end"
      style={styles.frame}
    >
      <Illustration scene="motivation" style={StyleSheet.absoluteFill} />
      <Card style={styles.notification}>
        <Row gap="md">
          <IconBadge icon={Bell} size={40} />
          <Column fill>
            <Text variant="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {reminderText.title}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {reminderText.body}
            </Text>
          </Column>
        </Row>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1.5, padding: spacing.md, borderRadius: radii.card, overflow: 'hidden' },
  notification: { padding: spacing.md, borderRadius: radii.picture },
});
