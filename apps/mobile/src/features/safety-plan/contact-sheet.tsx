import { MAX_CONTACT_NAME_LENGTH, type CrisisContact } from '@cbt/core';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { useContactForm } from './use-contact-form';
import { SaveFailureNotice } from '../../components/save-failure';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { IconButton } from '../../ui/icon-button';
import { layoutStyles, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { BUTTON_HEIGHT } from '../../ui/tokens';

interface ContactSheetProps {
  /** Omitted to add a contact. */
  contact?: CrisisContact;
  /** Hides the form and keeps what has been typed. */
  isHidden?: boolean;
  onClose: () => void;
}

export function ContactSheet({
  contact,
  isHidden,
  onClose,
}: ContactSheetProps): ReactElement | null {
  const form = useContactForm(contact, onClose);
  const phoneInputRef = useRef<TextInput>(null);
  const [openDialog, setOpenDialog] = useState<'discard' | 'delete'>();
  if (isHidden) return null;

  const footer = (
    <Row gap="sm">
      {contact && (
        <IconButton
          icon={Trash}
          label="Delete contact"
          variant="danger"
          size={BUTTON_HEIGHT}
          onPress={() => setOpenDialog('delete')}
        />
      )}
      <Button label="Save contact" onPress={form.saveContact} style={layoutStyles.fill} />
    </Row>
  );

  return (
    <>
      <Sheet
        isOpen
        title={contact ? 'Edit contact' : 'Add someone to call'}
        onClose={form.isDirty ? () => setOpenDialog('discard') : onClose}
        footer={footer}
      >
        {form.hasSaveFailed && <SaveFailureNotice onRetry={form.saveContact} />}
        <TextField
          label="Name"
          hint="Someone you trust, or a local crisis line."
          value={form.fields.name}
          error={form.errors.name}
          characterLimit={MAX_CONTACT_NAME_LENGTH}
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => phoneInputRef.current?.focus()}
          onChangeText={(name) => form.setFields({ ...form.fields, name })}
        />
        <TextField
          ref={phoneInputRef}
          label="Phone number"
          value={form.fields.phoneNumber}
          error={form.errors.phoneNumber}
          inputMode="tel"
          onSubmitEditing={form.saveContact}
          onChangeText={(phoneNumber) => form.setFields({ ...form.fields, phoneNumber })}
        />
      </Sheet>
      <Dialog
        isOpen={openDialog === 'discard'}
        title="Discard what you typed?"
        message="These details haven’t been saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onClose}
        onCancel={() => setOpenDialog(undefined)}
      />
      <Dialog
        isOpen={openDialog === 'delete'}
        title="Delete this contact?"
        message="They’ll be removed from this app only. Your phone’s contacts stay as they are."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => void form.deleteContact()}
        onCancel={() => setOpenDialog(undefined)}
      />
    </>
  );
}
