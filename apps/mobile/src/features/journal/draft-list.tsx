import { formatCount, isBlank, listEntryTexts, type JournalEntry } from '@cbt/core';
import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/button';
import { TouchableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, layoutStyles, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';

const COLLAPSED_DRAFT_COUNT = 2;
const textProps = { color: 'amber', maxFontSizeMultiplier: COMPACT_FONT_SCALE } as const;

function DraftRow({ draft }: { draft: JournalEntry }): ReactElement {
  const excerpt = listEntryTexts(draft).find((text) => !isBlank(text)) ?? 'Just started';
  return (
    <TouchableCard
      tone="amber"
      aria-label={`Continue draft: ${excerpt}`}
      onPress={() => router.navigate(`/entry/${draft.id}/edit`)}
      style={styles.row}
    >
      <Icon icon={PenLine} color="amber" />
      <Row fill gap="xs">
        <Text variant="captionStrong" {...textProps}>
          Draft
        </Text>
        <Text variant="caption" numberOfLines={1} style={layoutStyles.fill} {...textProps}>
          {`· ${excerpt.trim()}`}
        </Text>
      </Row>
      <Text variant="captionStrong" {...textProps}>
        Continue
      </Text>
    </TouchableCard>
  );
}

export function DraftList({ drafts }: { drafts: JournalEntry[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDrafts = isExpanded ? drafts : drafts.slice(0, COLLAPSED_DRAFT_COUNT);
  const hiddenCount = drafts.length - visibleDrafts.length;
  return (
    <Column gap="sm">
      {visibleDrafts.map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(hiddenCount, 'more draft')}`}
          variant="plain"
          size="compact"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
  },
});
