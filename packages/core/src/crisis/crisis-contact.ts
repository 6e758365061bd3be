import { baseRecordSchema, generateId, isBlank, timestampSchema } from '../common';
import { parsePhoneNumber, type PhoneNumberProblem } from './phone-number';

export const MAX_CONTACT_NAME_LENGTH = 40;

export const crisisContactSchema = baseRecordSchema.merge({
  createdAt: timestampSchema,
  name: 'string',
  // As the user typed it. `buildContactUrl` derives what is dialled.
  phoneNumber: 'string',
});
export type CrisisContact = typeof crisisContactSchema.infer;

export type ContactFields = Pick<CrisisContact, 'name' | 'phoneNumber'>;
export type ContactErrors = Partial<Record<keyof ContactFields, string>>;

const phoneNumberMessages: Record<PhoneNumberProblem, string> = {
  missing: 'Add a phone number.',
  letters: 'This number has letters in it. Use digits instead.',
  length: 'This looks too short or too long for one phone number.',
  format: 'Enter one number in digits. A + can go at the start.',
};

export function createCrisisContact(now: Date): CrisisContact {
  const timestamp = now.toISOString();
  return {
    id: generateId(),
    createdAt: timestamp,
    updatedAt: timestamp,
    name: '',
    phoneNumber: '',
  };
}

/** Returns a message for each invalid field. */
export function validateContact({ name, phoneNumber }: ContactFields): ContactErrors {
  const errors: ContactErrors = {};
  if (isBlank(name)) errors.name = 'Add a name.';
  if (name.length > MAX_CONTACT_NAME_LENGTH)
    errors.name = `Keep the name to ${MAX_CONTACT_NAME_LENGTH} characters.`;
  const { problem } = parsePhoneNumber(phoneNumber);
  if (problem) errors.phoneNumber = phoneNumberMessages[problem];
  return errors;
}
