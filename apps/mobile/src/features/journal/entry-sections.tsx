import {
  entryFieldLabels,
  findDistortions,
  isBlank,
  quoteThought,
  type EntryTextField,
  type JournalEntry,
} from '@cbt/core';
import type { ReactElement } from 'react';

import { EmotionBars } from './emotion-bars';
import { DistortionList } from '../../components/distortion-list';
import { LabelledCard } from '../../components/labelled-card';
import { GroupTitle } from '../../ui/list-group';
import type { Tone } from '../../ui/palettes';
import { Text } from '../../ui/text';

interface TextSectionProps {
  entry: JournalEntry;
  field: EntryTextField;
  /** Highlights the section, and sets a short text in the quotation typeface. */
  tone?: Tone;
}

const MAX_QUOTE_LENGTH = 240;

function TextSection({ entry, field, tone }: TextSectionProps): ReactElement | null {
  const text = entry[field];
  if (isBlank(text)) return null;
  return (
    <LabelledCard label={entryFieldLabels[field]} tone={tone}>
      <Text selectable variant={tone && text.length <= MAX_QUOTE_LENGTH ? 'quote' : 'body'}>
        {field === 'automaticThoughts' ? quoteThought(text) : text.trim()}
      </Text>
    </LabelledCard>
  );
}

/** Every part of an entry that the user filled in. */
export function EntrySections({ entry }: { entry: JournalEntry }): ReactElement {
  const distortions = findDistortions(entry.distortions);
  return (
    <>
      <TextSection entry={entry} field="automaticThoughts" tone="primary" />
      <TextSection entry={entry} field="situation" />
      {entry.emotions.length > 0 && (
        <LabelledCard label="Emotions">
          <EmotionBars emotions={entry.emotions} />
        </LabelledCard>
      )}
      <TextSection entry={entry} field="bodySensations" />
      <TextSection entry={entry} field="evidenceFor" />
      <TextSection entry={entry} field="evidenceAgainst" />
      <TextSection entry={entry} field="newPerspective" tone="green" />
      {distortions.length > 0 && (
        <>
          <GroupTitle>Thinking patterns</GroupTitle>
          <DistortionList distortions={distortions} />
        </>
      )}
    </>
  );
}
