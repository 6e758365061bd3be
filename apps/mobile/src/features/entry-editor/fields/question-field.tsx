import { MAX_ENTRY_FIELD_LENGTH, type EntryTextField } from '@cbt/core';
import type { ReactElement } from 'react';

import { TextField } from '../../../ui/text-field';
import { useEntryValue, useFieldError, type EntryForm } from '../entry-form';

interface QuestionFieldProps {
  form: EntryForm;
  field: EntryTextField;
}

// Longer text scrolls inside its field, so that the count and the error stay near the question.
const MAX_LINES = 8;

const questions: Record<EntryTextField, { label: string; placeholder: string }> = {
  situation: {
    label: 'What happened?',
    placeholder: 'Where you were, and what was going on',
  },
  automaticThoughts: {
    label: 'What went through your mind?',
    placeholder: 'The words or pictures, just as they came',
  },
  bodySensations: {
    label: 'What did your body do?',
    placeholder: 'A tight chest, a hot face, heavy limbs',
  },
  evidenceFor: {
    label: 'What supports the thought?',
    placeholder: 'Facts that someone else could check',
  },
  evidenceAgainst: {
    label: 'What doesn’t fit it?',
    placeholder: 'Other explanations, or times it wasn’t true',
  },
  newPerspective: {
    label: 'How else could you see it?',
    placeholder: 'Something fair that you can believe. It doesn’t have to be positive.',
  },
};

export function QuestionField({ form, field }: QuestionFieldProps): ReactElement {
  const value = useEntryValue(form, (entry) => entry[field]);
  const error = useFieldError(form, field);
  return (
    <TextField
      multiline
      labelVariant="heading"
      maxLines={MAX_LINES}
      characterLimit={MAX_ENTRY_FIELD_LENGTH}
      value={value}
      error={error}
      onChangeText={(text) => form.editEntry({ [field]: text })}
      {...questions[field]}
    />
  );
}
