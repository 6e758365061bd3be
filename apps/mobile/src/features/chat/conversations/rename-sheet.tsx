import {
  findConversationTitleError,
  MAX_CONVERSATION_TITLE_LENGTH,
  type Conversation,
} from '@cbt/core';
import { useState, type ReactElement } from 'react';

import { confirmWrite } from '../../../components/save-failure';
import { useServices } from '../../../services/services';
import { renameConversation } from '../../../storage/conversations';
import { useStorage } from '../../../storage/storage-provider';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { TextField } from '../../../ui/text-field';

interface RenameProps {
  conversation: Conversation;
  onClose: () => void;
}

// The state is inside the sheet: a value passed through its portal lags and moves the caret.
function RenameForm({ conversation, onClose }: RenameProps): ReactElement {
  const storage = useStorage();
  const { clock } = useServices();
  const [title, setTitle] = useState(conversation.title);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const error = findConversationTitleError(title);

  async function saveTitle(): Promise<void> {
    setIsSubmitted(true);
    if (error) return;
    if (await confirmWrite(renameConversation(storage, conversation.id, title.trim(), clock.now())))
      onClose();
  }

  return (
    <>
      <TextField
        label="Conversation name"
        labelVariant="hidden"
        value={title}
        onChangeText={setTitle}
        error={isSubmitted ? error : undefined}
        characterLimit={MAX_CONVERSATION_TITLE_LENGTH}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => void saveTitle()}
      />
      <Button label="Save name" onPress={() => void saveTitle()} />
    </>
  );
}

export function RenameSheet(props: RenameProps): ReactElement {
  return (
    <Sheet isOpen title="Rename conversation" onClose={props.onClose}>
      <RenameForm {...props} />
    </Sheet>
  );
}
