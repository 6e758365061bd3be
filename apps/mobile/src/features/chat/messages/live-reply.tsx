import type { Message } from '@cbt/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { ReplyText } from './reply-text';
import { TypingIndicator } from './typing-indicator';
import { useLiveReplyField } from '../../../storage/live-replies';
import { useStorage } from '../../../storage/storage-provider';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { spacing } from '../../../ui/tokens';
import { commitReply } from '../request-reply';

/** The only component that reads the streamed text, so a sentence renders nothing else. */
export function LiveReply({ userMessage }: { userMessage: Message }): ReactElement {
  const storage = useStorage();
  const { id, conversationId } = userMessage;
  const status = useLiveReplyField(conversationId, 'status');
  const text = useLiveReplyField(conversationId, 'content')?.text.trim();
  const reply = useLiveReplyField(conversationId, 'message');
  return (
    <Column gap="md" style={{ marginTop: spacing.xs }}>
      {text ? <ReplyText text={text} /> : null}
      {status === 'streaming' && <TypingIndicator />}
      {status === 'unsaved' && reply && (
        <Notice
          tone="danger"
          icon={CircleAlert}
          title="This reply isn’t saved yet"
          message="Your phone may be out of space. Free some up, then save it to carry on."
          action={{
            label: 'Save reply',
            icon: RotateCw,
            onPress: () => void commitReply(storage, id, reply),
          }}
        />
      )}
    </Column>
  );
}
