import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SessionCard, type SessionCardVariant } from './session-card';
import { LoadFailure } from '../../components/load-failure';
import type { Selection } from '../../storage/record-sql';
import { tables } from '../../storage/tables';
import { usePagedRecordIds } from '../../storage/use-records';
import { layoutStyles } from '../../ui/layout';
import { SkeletonCards } from '../../ui/skeleton';
import { CARD_GAP, SCREEN_MARGIN } from '../../ui/tokens';

interface SessionListProps {
  /** Must keep its identity between renders. */
  selection: Selection;
  variant: SessionCardVariant;
  emptyState: ReactElement;
}

export function SessionList({ selection, variant, emptyState }: SessionListProps): ReactElement {
  const {
    status,
    data: sessionIds,
    retry,
    loadNextPage,
  } = usePagedRecordIds(tables.sessions, selection);

  if (!sessionIds?.length) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={[styles.content, layoutStyles.grow]}>
        {status === 'loading' && <SkeletonCards />}
        {status === 'failed' && <LoadFailure onRetry={retry} />}
        {status === 'ready' && emptyState}
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={sessionIds}
      keyExtractor={(sessionId) => sessionId}
      renderItem={({ item: sessionId }) => (
        <View style={styles.item}>
          <SessionCard sessionId={sessionId} variant={variant} />
        </View>
      )}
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
