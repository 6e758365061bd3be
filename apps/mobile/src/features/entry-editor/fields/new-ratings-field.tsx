import type { ReactElement } from 'react';

import { useEntryValue, type EntryForm } from '../entry-form';
import { EmotionRatings } from './emotion-ratings';
import { FieldGroup } from './field-group';

export function NewRatingsField({ form }: { form: EntryForm }): ReactElement {
  const emotions = useEntryValue(form, (entry) => entry.emotions);
  const hint =
    emotions.length > 0
      ? 'Rate each feeling again. It’s fine if nothing has shifted.'
      : 'Choose an emotion in Notice, and you can rate it again here.';
  return (
    <FieldGroup label="How do you feel now?" hint={hint}>
      <EmotionRatings
        emotions={emotions}
        rating="after"
        onChange={(nextEmotions) => form.editEntry({ emotions: nextEmotions })}
      />
    </FieldGroup>
  );
}
