import { formatEmotionName, type EmotionRating } from '@cbt/core';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';

import { getEmotionTone } from '../../components/emotion-tones';
import { Icon } from '../../ui/icon';
import { getToneColors } from '../../ui/palettes';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';

/** The spoken form of a rating, in which words replace the arrow. */
export function describeEmotion({ name, before, after }: EmotionRating): string {
  const description = `${formatEmotionName(name)} ${before}`;
  return after === undefined ? description : `${description}, then ${after}`;
}

export function EmotionTag({ emotion }: { emotion: EmotionRating }): ReactElement {
  const tone = getEmotionTone(emotion.name);
  const { foreground } = getToneColors(tone);
  return (
    <Tag label={`${formatEmotionName(emotion.name)} ${emotion.before}`} tone={tone}>
      {emotion.after !== undefined && (
        <>
          <Icon icon={ArrowRight} color={foreground} size={12} />
          <Text variant="label" color={foreground}>
            {emotion.after}
          </Text>
        </>
      )}
    </Tag>
  );
}
