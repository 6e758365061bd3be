import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TouchableCard } from '../../ui/card';
import { IconBadge } from '../../ui/icon-badge';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE, spacing } from '../../ui/tokens';

const actions = [
  { label: 'Talk to AI', icon: MessageCircle, tone: 'violet', path: '/chat/new' },
  { label: 'New journal entry', icon: PenLine, tone: 'green', path: '/entry/new' },
] as const;

export function QuickActions(): ReactElement {
  return (
    <Row gap="md" align="stretch">
      {actions.map(({ label, icon, tone, path }) => (
        <TouchableCard key={path} onPress={() => router.navigate(path)} style={styles.card}>
          <IconBadge icon={icon} tone={tone} />
          <Text variant="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {label}
          </Text>
        </TouchableCard>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, padding: 14, paddingRight: spacing.xs } });
