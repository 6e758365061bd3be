import { FlashList } from '@shopify/flash-list';
import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { QueryFallback } from './query-fallback';
import type { Selection } from '../storage/record-sql';
import type { Table } from '../storage/tables';
import { usePagedRecordIds } from '../storage/use-records';
import { layoutStyles } from '../ui/layout';
import { CARD_GAP, SCREEN_MARGIN } from '../ui/tokens';

interface RecordListProps {
  table: Table;
  /** Must keep its identity between renders. */
  selection: Selection;
  renderRecord: (recordId: string) => ReactElement;
  emptyState: ComponentProps<typeof QueryFallback>['emptyState'];
}

/** A paged list of cards for a `FixedScreen`, with its loading, failed and empty states. */
export function RecordList({
  table,
  selection,
  renderRecord,
  emptyState,
}: RecordListProps): ReactElement {
  const { status, data: recordIds, retry, loadNextPage } = usePagedRecordIds(table, selection);

  if (!recordIds?.length) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={[styles.content, layoutStyles.grow]}>
        <QueryFallback status={status} onRetry={retry} emptyState={emptyState} />
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={recordIds}
      keyExtractor={(recordId) => recordId}
      renderItem={({ item }) => <View style={styles.item}>{renderRecord(item)}</View>}
      onEndReached={loadNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: CARD_GAP },
  item: { paddingBottom: CARD_GAP },
});
