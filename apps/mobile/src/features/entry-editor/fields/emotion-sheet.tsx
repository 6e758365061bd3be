import {
  addEmotion,
  emotionFamilies,
  emotionNameSchema,
  findEmotionFamily,
  MAX_EMOTION_NAME_LENGTH,
  normaliseEmotionName,
  type EmotionRating,
} from '@cbt/core';
import { useState, type ReactElement } from 'react';

import { EmotionChips } from './emotion-chips';
import { emotionFamilyTones } from '../../../components/emotion-tones';
import { LabelledCard } from '../../../components/labelled-card';
import { recentEmotionNamesQuery } from '../../../storage/journal-queries';
import { useStorageQuery } from '../../../storage/use-storage-query';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { TextField } from '../../../ui/text-field';

interface EmotionSheetProps {
  emotions: EmotionRating[];
  onChange: (emotions: EmotionRating[]) => void;
  onClose: () => void;
}

export function EmotionSheet({ emotions, onChange, onClose }: EmotionSheetProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  const { data: recentNames = [] } = useStorageQuery(recentEmotionNamesQuery);
  const customNames = [...recentNames, ...emotions.map((emotion) => emotion.name)].filter(
    (name) => !findEmotionFamily(name),
  );
  const typedName = normaliseEmotionName(typedText);
  const isTooLong = typedName !== '' && !emotionNameSchema.allows(typedName);

  function addTypedName(): void {
    if (typedName === '') return;
    onChange(addEmotion(emotions, typedName));
    setTypedText('');
  }

  // Closing keeps even an over-long name. The form then refuses it on Save.
  function closeSheet(): void {
    addTypedName();
    onClose();
  }

  return (
    <Sheet
      isOpen
      title="Name the feeling"
      onClose={closeSheet}
      footer={<Button label="Done" disabled={isTooLong} onPress={closeSheet} />}
    >
      {emotionFamilies.map((family) => (
        <LabelledCard key={family.id} label={family.title} tone={emotionFamilyTones[family.id]}>
          <EmotionChips names={family.emotionIds} emotions={emotions} onChange={onChange} />
        </LabelledCard>
      ))}
      <LabelledCard label="Your own words" tone="neutral">
        {customNames.length > 0 && (
          <EmotionChips names={customNames} emotions={emotions} onChange={onChange} />
        )}
        <TextField
          label="Add your own emotion"
          labelVariant="hidden"
          placeholder="Add a word"
          enterKeyHint="done"
          value={typedText}
          error={isTooLong ? `Keep it to ${MAX_EMOTION_NAME_LENGTH} characters.` : undefined}
          characterLimit={MAX_EMOTION_NAME_LENGTH}
          onChangeText={setTypedText}
          onSubmitEditing={isTooLong ? undefined : addTypedName}
        />
      </LabelledCard>
    </Sheet>
  );
}
