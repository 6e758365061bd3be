import {
  formatRecordTime,
  isBlank,
  listEntryTexts,
  quoteThought,
  type JournalEntry,
  type LocalDate,
} from '@cbt/core';
import type { ReactElement } from 'react';

import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

interface EntryExcerptProps {
  entry: JournalEntry;
  today: LocalDate;
}

export function EntryExcerpt({ entry, today }: EntryExcerptProps): ReactElement {
  const headline = isBlank(entry.automaticThoughts)
    ? listEntryTexts(entry).find((text) => !isBlank(text))
    : quoteThought(entry.automaticThoughts);
  return (
    <Column gap="xs">
      <Text variant="caption" color="textSecondary">
        {formatRecordTime(entry.createdAt, today, entry.localDate)}
      </Text>
      <Text variant="quote" numberOfLines={2}>
        {headline}
      </Text>
    </Column>
  );
}
