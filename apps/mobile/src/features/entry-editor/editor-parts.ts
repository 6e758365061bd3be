import type { EntryError, ValidatedField } from '@cbt/core';

export type PartId = 'notice' | 'examine' | 'reframe';
export type FieldId = ValidatedField | 'localDate' | 'distortions' | 'newRatings';

export const editorParts: { value: PartId; label: string }[] = [
  { value: 'notice', label: 'Notice' },
  { value: 'examine', label: 'Examine' },
  { value: 'reframe', label: 'Reframe' },
];

export interface FieldLocation {
  partId: PartId;
  fieldId: FieldId;
}

/** Every field, in the order in which it appears. */
export const fieldLocations: FieldLocation[] = [
  { partId: 'notice', fieldId: 'situation' },
  { partId: 'notice', fieldId: 'automaticThoughts' },
  { partId: 'notice', fieldId: 'emotions' },
  { partId: 'notice', fieldId: 'bodySensations' },
  { partId: 'notice', fieldId: 'localDate' },
  { partId: 'examine', fieldId: 'evidenceFor' },
  { partId: 'examine', fieldId: 'evidenceAgainst' },
  { partId: 'examine', fieldId: 'distortions' },
  { partId: 'reframe', fieldId: 'newPerspective' },
  { partId: 'reframe', fieldId: 'newRatings' },
];

export function locateFirstError(errors: EntryError[]): FieldLocation | undefined {
  return fieldLocations.find(({ fieldId }) => errors.some((error) => error.field === fieldId));
}

/** Returns the part `offset` positions from `partId`, if there is one. */
export function findAdjacentPartId(partId: PartId, offset: 1 | -1): PartId | undefined {
  const partIndex = editorParts.findIndex((part) => part.value === partId);
  return editorParts[partIndex + offset]?.value;
}
