import { isDraftConversation, type Conversation } from '@cbt/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { RenameSheet } from './rename-sheet';
import { confirmWrite } from '../../../components/save-failure';
import { deleteConversation } from '../../../storage/conversations';
import { useStorage } from '../../../storage/storage-provider';
import { Dialog } from '../../../ui/dialog';
import { ListGroup } from '../../../ui/list-group';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';

export interface OverlayState {
  kind: 'options' | 'rename' | 'delete';
  conversation: Conversation;
}

interface ConversationOverlayProps extends OverlayState {
  /** `undefined` closes the overlay. */
  onChange: (overlay: OverlayState | undefined) => void;
}

export function ConversationOverlay({
  kind,
  conversation,
  onChange,
}: ConversationOverlayProps): ReactElement {
  const storage = useStorage();
  const closeOverlay = (): void => onChange(undefined);

  async function confirmDeletion(): Promise<void> {
    closeOverlay();
    if (await confirmWrite(deleteConversation(storage, conversation.id)))
      showToast('success', 'Conversation deleted');
  }

  return (
    <>
      <Sheet isOpen={kind === 'options'} title="This conversation" onClose={closeOverlay}>
        <Text color="textSecondary" numberOfLines={2}>
          {conversation.title || conversation.unsentText}
        </Text>
        <ListGroup>
          {!isDraftConversation(conversation) && (
            <ListRow
              icon={Pencil}
              title="Rename"
              onPress={() => onChange({ kind: 'rename', conversation })}
            />
          )}
          <ListRow
            icon={Trash}
            title="Delete"
            isDestructive
            trailingIcon={null}
            onPress={() => onChange({ kind: 'delete', conversation })}
          />
        </ListGroup>
      </Sheet>
      {kind === 'rename' && <RenameSheet conversation={conversation} onClose={closeOverlay} />}
      <Dialog
        isOpen={kind === 'delete'}
        title="Delete for good?"
        message="The messages will go. Plans you saved will stay."
        confirmLabel="Delete conversation"
        isDestructive
        onConfirm={() => void confirmDeletion()}
        onCancel={closeOverlay}
      />
    </>
  );
}
