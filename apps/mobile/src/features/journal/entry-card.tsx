import {
  entryTextFields,
  formatRecordTime,
  isBlank,
  quoteThought,
  type JournalEntry,
  type LocalDate,
} from '@cbt/core';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { describeEmotion, EmotionTag } from './emotion-tag';
import { TouchableCard } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

interface EntryCardProps {
  entry: JournalEntry;
  today: LocalDate;
}

const MAX_EMOTION_TAGS = 3;

export function EntryCard({ entry, today }: EntryCardProps): ReactElement {
  const timeLabel = formatRecordTime(entry.createdAt, today, entry.localDate);
  const thought = isBlank(entry.automaticThoughts)
    ? undefined
    : quoteThought(entry.automaticThoughts);
  const detail = entryTextFields
    .filter((field) => field !== 'automaticThoughts')
    .map((field) => entry[field].trim())
    .find((text) => text !== '');
  const visibleEmotions = entry.emotions.slice(0, MAX_EMOTION_TAGS);
  const hiddenEmotionCount = entry.emotions.length - visibleEmotions.length;
  const isAnalysed = entry.analysisId !== undefined;
  const labelParts = [
    timeLabel,
    isAnalysed && 'Analysed',
    thought,
    detail,
    ...visibleEmotions.map(describeEmotion),
  ];

  return (
    <TouchableCard
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/entry/${entry.id}`)}
      style={styles.card}
    >
      <Row wrap gap="xs" justify="space-between" style={styles.timeRow}>
        <Text variant="caption" color="textSecondary">
          {timeLabel}
        </Text>
        {isAnalysed && <Tag label="Analysed" tone="primary" icon={Sparkles} />}
      </Row>
      {thought !== undefined && (
        <Text variant="quote" numberOfLines={3}>
          {thought}
        </Text>
      )}
      {detail !== undefined && (
        <Text
          variant={thought ? 'caption' : 'body'}
          color={thought ? 'textSecondary' : 'text'}
          numberOfLines={2}
        >
          {detail}
        </Text>
      )}
      {visibleEmotions.length > 0 && (
        <Row wrap style={styles.tags}>
          {visibleEmotions.map((emotion, index) => (
            <EmotionTag key={index} emotion={emotion} />
          ))}
          {hiddenEmotionCount > 0 && <Tag label={`+${hiddenEmotionCount}`} />}
        </Row>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  timeRow: { minHeight: 26, alignContent: 'center' },
  tags: { gap: 6, marginTop: spacing.xs },
});
