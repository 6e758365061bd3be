import { isBlank, quoteThought } from '@cbt/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useEntryValue, type EntryForm } from './entry-form';
import { Card, TouchableCard } from '../../ui/card';
import { getToneColors, type Tone } from '../../ui/palettes';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE } from '../../ui/tokens';

interface PinnedTextProps {
  label: string;
  text: string;
  tone: Tone;
}

/** Shows the start of `text` above the scrolling fields, and all of it in a sheet. */
export function PinnedText({ label, text, tone }: PinnedTextProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <TouchableCard
        tone={tone}
        accessibilityHint="Shows the whole text"
        onPress={() => setIsSheetOpen(true)}
        style={styles.card}
      >
        <Text
          variant="label"
          color={getToneColors(tone).foreground}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </Text>
        <Text variant="quote" numberOfLines={2} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {text}
        </Text>
      </TouchableCard>
      <Sheet isOpen={isSheetOpen} title={label} onClose={() => setIsSheetOpen(false)}>
        <Card tone={tone}>
          <Text selectable>{text}</Text>
        </Card>
      </Sheet>
    </>
  );
}

export function PinnedThought({ form }: { form: EntryForm }): ReactElement | null {
  const thought = useEntryValue(form, (entry) => entry.automaticThoughts);
  if (isBlank(thought)) return null;
  return <PinnedText label="Your thought" tone="primary" text={quoteThought(thought)} />;
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 10 } });
