import type { Message } from '@cbt/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveReply } from './live-reply';
import { useIsOnline } from '../../../services/use-device-state';
import { useLiveReplyField } from '../../../storage/live-replies';
import { Chip } from '../../../ui/chip';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import { CrisisBanner } from '../../crisis/crisis-banner';
import { useChatActions } from '../chat-actions';
import { OptionsButton } from '../options-button';

interface DeliveryProps {
  message: Message;
  isLast: boolean;
}

function SendFailure({ message }: { message: Message }): ReactElement {
  const { isAwaitingReply, retryMessage } = useChatActions();
  const isOnline = useIsOnline();
  return (
    <Row wrap gap="md" justify="flex-end">
      <Row gap="xs">
        <Icon icon={CircleAlert} color="danger" size={16} />
        <Text variant="caption" color="danger">
          Not sent
        </Text>
      </Row>
      <Chip
        label="Retry"
        icon={RotateCw}
        disabled={!isOnline || isAwaitingReply}
        onPress={() => void retryMessage(message)}
      />
    </Row>
  );
}

/** What follows a message until its stored reply does, which then carries the crisis banner. */
function Delivery({ message, isLast }: DeliveryProps): ReactElement {
  const hasLiveReply = useLiveReplyField(message.conversationId, 'userMessageId') === message.id;
  return (
    <>
      {message.state !== 'sent' && !hasLiveReply && <SendFailure message={message} />}
      {message.crisis && <CrisisBanner />}
      {hasLiveReply && isLast && <LiveReply userMessage={message} />}
    </>
  );
}

export function UserMessage({
  message,
  isLast,
  onOpenOptions,
}: DeliveryProps & { onOpenOptions: () => void }): ReactElement {
  const colors = useColors();
  return (
    <>
      <Row align="flex-end" style={styles.row}>
        <View style={[styles.bubble, { backgroundColor: colors.primary }]}>
          <Text color="onPrimary" accessibilityLabel={`You: ${message.text}`}>
            {message.text}
          </Text>
        </View>
        <OptionsButton label="Options for your message" onPress={onOpenOptions} />
      </Row>
      {(isLast || message.state !== 'sent') && <Delivery message={message} isLast={isLast} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that a screen reader reaches the message before its options.
  row: { flexDirection: 'row-reverse' },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderRadius: radii.card,
    borderBottomRightRadius: 6,
  },
});
