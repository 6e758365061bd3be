import { formatPeriodTitle, type LocalDate } from '@cbt/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EntryCard } from './entry-card';
import { LoadFailure } from '../../components/load-failure';
import { useToday } from '../../services/use-clock';
import type { Selection } from '../../storage/record-sql';
import { tables } from '../../storage/tables';
import { useLoadedRecord, usePagedRecordIds } from '../../storage/use-records';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { GroupTitle } from '../../ui/list-group';
import type { Action } from '../../ui/notice';
import { SkeletonCards } from '../../ui/skeleton';
import { BUTTON_HEIGHT, CARD_GAP, SCREEN_MARGIN, spacing } from '../../ui/tokens';

interface EntryRowProps {
  entryId: string;
  previousEntryId: string | undefined;
  today: LocalDate;
}

interface EntryListProps {
  /** Must keep its identity between renders. */
  selection: Selection;
  header: ReactElement;
  emptyState: ReactElement | null;
  /** Shown above the entries, but not above `emptyState`, whose text it would cover. */
  floatingAction?: Action;
}

const EntryRow = memo(function EntryRow({
  entryId,
  previousEntryId = '',
  today,
}: EntryRowProps): ReactElement | null {
  const entry = useLoadedRecord(tables.entries, entryId);
  const previousEntry = useLoadedRecord(tables.entries, previousEntryId);
  if (!entry) return null;
  const periodTitle = formatPeriodTitle(entry.localDate, today);
  const previousPeriodTitle = previousEntry && formatPeriodTitle(previousEntry.localDate, today);
  return (
    <Column gap="sm" style={styles.row}>
      {periodTitle !== previousPeriodTitle && <GroupTitle>{periodTitle}</GroupTitle>}
      <EntryCard entry={entry} today={today} />
    </Column>
  );
});

export function EntryList({
  selection,
  header,
  emptyState,
  floatingAction,
}: EntryListProps): ReactElement {
  const today = useToday();
  const listRef = useRef<FlashListRef<string>>(null);
  const {
    status,
    data: entryIds = [],
    retry,
    loadNextPage,
  } = usePagedRecordIds(tables.entries, selection);
  const hasButton = floatingAction !== undefined && entryIds.length > 0;
  const paddingBottom = hasButton ? BUTTON_HEIGHT + spacing.xl : 0;
  const placeholders = {
    loading: <SkeletonCards />,
    failed: <LoadFailure onRetry={retry} />,
    ready: emptyState,
  };

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [selection]);

  return (
    <>
      <FlashList
        ref={listRef}
        data={entryIds}
        keyExtractor={(entryId) => entryId}
        renderItem={({ item, index }) => (
          <EntryRow entryId={item} previousEntryId={entryIds[index - 1]} today={today} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={placeholders[status]}
        onEndReached={loadNextPage}
        // The default would keep a newly saved entry out of sight, above the first visible one.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ ...styles.content, paddingBottom }}
      />
      {hasButton && <Button style={styles.floatingButton} {...floatingAction} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  row: { paddingBottom: CARD_GAP },
  floatingButton: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: spacing.lg,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.22)',
  },
});
