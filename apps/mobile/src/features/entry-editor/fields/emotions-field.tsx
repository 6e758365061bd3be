import type { EmotionRating } from '@cbt/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { EmotionChips } from './emotion-chips';
import { EmotionRatings } from './emotion-ratings';
import { EmotionSheet } from './emotion-sheet';
import { FieldGroup } from './field-group';
import { Chip } from '../../../ui/chip';
import { FieldError } from '../../../ui/field-error';
import { useEntryValue, useFieldError, type EntryForm } from '../entry-form';

const commonEmotionNames = ['anxious', 'sad', 'ashamed', 'angry', 'overwhelmed'];

export function EmotionsField({ form }: { form: EntryForm }): ReactElement {
  const emotions = useEntryValue(form, (entry) => entry.emotions);
  const error = useFieldError(form, 'emotions');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chipNames = [...commonEmotionNames, ...emotions.map((emotion) => emotion.name)];

  function changeEmotions(nextEmotions: EmotionRating[]): void {
    form.editEntry({ emotions: nextEmotions });
  }

  return (
    <FieldGroup label="How did you feel?">
      {error !== undefined && <FieldError message={error} />}
      <EmotionChips names={chipNames} emotions={emotions} onChange={changeEmotions}>
        <Chip label="More" icon={Plus} onPress={() => setIsSheetOpen(true)} />
      </EmotionChips>
      <EmotionRatings emotions={emotions} rating="before" onChange={changeEmotions} />
      {isSheetOpen && (
        <EmotionSheet
          emotions={emotions}
          onChange={changeEmotions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldGroup>
  );
}
