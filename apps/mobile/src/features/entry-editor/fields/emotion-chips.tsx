import { addEmotion, formatEmotionName, type EmotionRating } from '@cbt/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';

import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/layout';

interface EmotionChipsProps {
  names: readonly string[];
  emotions: EmotionRating[];
  onChange: (emotions: EmotionRating[]) => void;
  /** Shown after the chips. */
  children?: ReactNode;
}

export function EmotionChips({
  names,
  emotions,
  onChange,
  children,
}: EmotionChipsProps): ReactElement {
  return (
    <Row wrap gap="sm">
      {[...new Set(names)].map((name) => {
        const otherEmotions = emotions.filter((emotion) => emotion.name !== name);
        const isSelected = otherEmotions.length < emotions.length;
        return (
          <Chip
            key={name}
            role="checkbox"
            label={formatEmotionName(name)}
            icon={isSelected ? Check : undefined}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? otherEmotions : addEmotion(emotions, name))}
          />
        );
      })}
      {children}
    </Row>
  );
}
