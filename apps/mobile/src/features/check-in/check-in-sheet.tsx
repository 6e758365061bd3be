import { formatRelativeDay, type CheckIn } from '@cbt/core';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { MoodPicker } from './mood-picker';
import { useCheckInEditor } from './use-check-in-editor';
import { SaveFailureNotice } from '../../components/save-failure';
import { useToday } from '../../services/use-clock';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { IconButton } from '../../ui/icon-button';
import { layoutStyles, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { BUTTON_HEIGHT } from '../../ui/tokens';

interface CheckInSheetProps {
  /** The record as it was when the sheet opened. */
  checkIn: CheckIn;
  onClose: () => void;
}

interface NoteFieldProps {
  initialNote: string;
  onChange: (note: string) => void;
}

// A sheet's props arrive one render late through its portal, which would move the caret of a
// controlled input. The field therefore holds its own text.
function NoteField({ initialNote, onChange }: NoteFieldProps): ReactElement {
  const [note, setNote] = useState(initialNote);
  return (
    <TextField
      multiline
      label="Note"
      hint="Optional. It’s saved as you type."
      placeholder="What’s behind the feeling?"
      minLines={3}
      maxLines={6}
      value={note}
      onChangeText={(nextNote) => {
        setNote(nextNote);
        onChange(nextNote);
      }}
    />
  );
}

export function CheckInSheet({ checkIn, onClose }: CheckInSheetProps): ReactElement {
  const today = useToday();
  const editor = useCheckInEditor(checkIn, onClose);
  const requestClose = (): void => void editor.requestClose();

  const footer = (
    <Row gap="md">
      <IconButton
        icon={Trash2}
        label="Remove check-in"
        variant="danger"
        size={BUTTON_HEIGHT}
        onPress={editor.requestRemoval}
      />
      <Button label="Done" onPress={requestClose} style={layoutStyles.fill} />
    </Row>
  );

  return (
    <>
      <Sheet
        isOpen
        title={formatRelativeDay(checkIn.localDate, today)}
        onClose={requestClose}
        footer={footer}
      >
        {editor.saveStatus === 'failed' && <SaveFailureNotice onRetry={editor.retrySave} />}
        <MoodPicker localDate={checkIn.localDate} />
        <NoteField initialNote={editor.note} onChange={editor.changeNote} />
      </Sheet>
      <Dialog
        isOpen={editor.pendingAction === 'remove'}
        isDestructive
        title="Remove check-in?"
        message="Its note will be removed too. This can’t be undone."
        confirmLabel="Remove"
        onConfirm={() => void editor.removeCheckIn()}
        onCancel={editor.cancelAction}
      />
      <Dialog
        isOpen={editor.pendingAction === 'close'}
        isDestructive
        title="Your note isn’t saved yet"
        message="If you close now, your latest words will be lost."
        confirmLabel="Close anyway"
        cancelLabel="Keep it open"
        onConfirm={editor.discardAndClose}
        onCancel={editor.cancelAction}
      />
    </>
  );
}
