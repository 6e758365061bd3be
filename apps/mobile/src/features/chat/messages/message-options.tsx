import { createDraftEntry, type EntryTextField, type Message } from '@cbt/core';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';

import { confirmWrite } from '../../../components/save-failure';
import { useServices } from '../../../services/services';
import { saveJournalEntry } from '../../../storage/journal';
import { useStorage } from '../../../storage/storage-provider';
import { ListGroup } from '../../../ui/list-group';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { ReportSheet } from '../../report/report-sheet';

interface MessageOptionsProps {
  message: Message;
  onClose: () => void;
}

interface DraftOption {
  field: EntryTextField;
  title: string;
  icon: LucideIcon;
}

const draftOptions: Record<Message['role'], DraftOption[]> = {
  user: [
    { field: 'automaticThoughts', title: 'Use as the thought', icon: Cloud },
    { field: 'situation', title: 'Use as the situation', icon: MapPin },
  ],
  assistant: [{ field: 'newPerspective', title: 'Use as a new perspective', icon: Lightbulb }],
};

export function MessageOptions({ message, onClose }: MessageOptionsProps): ReactElement {
  const storage = useStorage();
  const { clipboard, clock } = useServices();
  const [isReporting, setIsReporting] = useState(false);
  const isReply = message.role === 'assistant';

  function copyMessage(): void {
    onClose();
    clipboard.copyText(message.text).then(
      () => showToast('success', 'Copied'),
      () => showToast('error', 'That couldn’t be copied. Please try again.'),
    );
  }

  async function startJournalDraft(field: EntryTextField): Promise<void> {
    onClose();
    const entry = { ...createDraftEntry(clock.now()), [field]: message.text };
    if (await confirmWrite(saveJournalEntry(storage, entry)))
      router.navigate(`/entry/${entry.id}/edit`);
  }

  if (isReporting) return <ReportSheet replyText={message.text} onClose={onClose} />;
  return (
    <Sheet isOpen title={isReply ? 'This reply' : 'Your message'} onClose={onClose}>
      <Text color="textSecondary" numberOfLines={2}>
        {message.text}
      </Text>
      <ListGroup>
        <ListRow icon={Copy} title="Copy" trailingIcon={null} onPress={copyMessage} />
        {isReply && <ListRow icon={Flag} title="Report" onPress={() => setIsReporting(true)} />}
      </ListGroup>
      <ListGroup title="Start a journal entry">
        {draftOptions[message.role].map(({ field, title, icon }) => (
          <ListRow
            key={field}
            icon={icon}
            title={title}
            onPress={() => void startJournalDraft(field)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
