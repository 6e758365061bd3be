import { formatRecordTime, getConversationTime, isBlank, type Conversation } from '@cbt/core';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { OverlayState } from './conversation-overlay';
import { useToday } from '../../../services/use-clock';
import { useLiveReplyField } from '../../../storage/live-replies';
import { tables } from '../../../storage/tables';
import { useLoadedRecord } from '../../../storage/use-records';
import { Card, TouchableCard } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { CARD_GAP, COMPACT_FONT_SCALE, SCREEN_MARGIN, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { OptionsButton } from '../options-button';

interface ConversationRowProps {
  id: string;
  onOpenOverlay: (overlay: OverlayState) => void;
}

function ConversationSummary({ conversation }: { conversation: Conversation }): ReactElement {
  const { id, title, unsentText } = conversation;
  const today = useToday();
  const replyStatus = useLiveReplyField(id, 'status');
  return (
    <>
      <Text variant="bodyStrong" numberOfLines={3}>
        {title || 'Not sent yet'}
      </Text>
      {!isBlank(unsentText) && (
        <Text variant="caption" color="amber" numberOfLines={1}>
          {`Draft: ${unsentText.trim()}`}
        </Text>
      )}
      {replyStatus === 'unsaved' && (
        <Text variant="caption" color="danger">
          A reply isn’t saved yet
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {replyStatus === 'streaming'
          ? 'Writing a reply…'
          : formatRecordTime(getConversationTime(conversation), today)}
      </Text>
    </>
  );
}

/** Hidden from screen readers, which reach Delete through the row's options. */
function DeleteAction({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <View aria-hidden>
      <TouchableCard tone="danger" tabIndex={-1} onPress={onPress} style={styles.deleteAction}>
        <Icon icon={Trash} color="danger" />
        <Text variant="label" color="danger" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          Delete
        </Text>
      </TouchableCard>
    </View>
  );
}

export const ConversationRow = memo(function ConversationRow({
  id,
  onOpenOverlay,
}: ConversationRowProps): ReactElement | null {
  const conversation = useLoadedRecord(tables.conversations, id);
  const isSwiping = useRef(false);
  if (!conversation) return null;

  function openConversation(): void {
    // The release that ends a swipe can also arrive as a press.
    if (!isSwiping.current) router.navigate(`/chat/${id}`);
  }

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableWillClose={() => (isSwiping.current = false)}
      childrenContainerStyle={styles.row}
      renderRightActions={(_progress, _translation, swipeable) => (
        <DeleteAction
          onPress={() => {
            swipeable.close();
            onOpenOverlay({ kind: 'delete', conversation });
          }}
        />
      )}
    >
      <Card style={styles.card}>
        <Touchable onPress={openConversation} style={styles.summary}>
          <ConversationSummary conversation={conversation} />
        </Touchable>
        <OptionsButton
          label={`Options for ${conversation.title || 'this draft'}`}
          onPress={() => onOpenOverlay({ kind: 'options', conversation })}
        />
      </Card>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: CARD_GAP / 2 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: spacing.sm,
  },
  summary: { flex: 1, gap: 2, padding: spacing.lg, paddingRight: 0 },
  deleteAction: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginRight: SCREEN_MARGIN,
    marginVertical: CARD_GAP / 2,
    paddingHorizontal: spacing.xl,
    paddingVertical: 0,
  },
});
