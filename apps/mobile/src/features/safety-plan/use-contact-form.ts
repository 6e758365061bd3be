import {
  createCrisisContact,
  validateContact,
  type ContactErrors,
  type ContactFields,
  type CrisisContact,
} from '@cbt/core';
import { useState } from 'react';

import { confirmWrite } from '../../components/save-failure';
import { useServices } from '../../services/services';
import { deleteCrisisContact, saveCrisisContact } from '../../storage/crisis-contacts';
import { useStorage } from '../../storage/storage-provider';

interface ContactForm {
  fields: ContactFields;
  /** Empty until the first attempt to save. */
  errors: ContactErrors;
  isDirty: boolean;
  hasSaveFailed: boolean;
  setFields: (fields: ContactFields) => void;
  saveContact: () => void;
  deleteContact: () => Promise<void>;
}

/** Edits `savedContact`, or a new contact without one. `onDone` runs after a committed write. */
export function useContactForm(
  savedContact: CrisisContact | undefined,
  onDone: () => void,
): ContactForm {
  const storage = useStorage();
  const { clock } = useServices();
  // The id is fixed here, so that a double tap on Save writes one record.
  const [contact] = useState(() => savedContact ?? createCrisisContact(clock.now()));
  const [fields, setFields] = useState<ContactFields>(contact);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const errors = validateContact(fields);

  function saveContact(): void {
    setIsSubmitted(true);
    if (Object.keys(errors).length > 0) return;
    saveCrisisContact(storage, { ...contact, ...fields }, clock.now()).then(onDone, () =>
      setHasSaveFailed(true),
    );
  }

  async function deleteContact(): Promise<void> {
    if (await confirmWrite(deleteCrisisContact(storage, contact.id))) onDone();
  }

  return {
    fields,
    errors: isSubmitted ? errors : {},
    isDirty: fields.name !== contact.name || fields.phoneNumber !== contact.phoneNumber,
    hasSaveFailed,
    setFields,
    saveContact,
    deleteContact,
  };
}
