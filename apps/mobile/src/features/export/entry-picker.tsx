import { formatCount, type LocalDate } from '@cbt/core';
import { FlashList } from '@shopify/flash-list';
import { useNavigation } from 'expo-router';
import { memo, useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EntryExcerpt } from './entry-excerpt';
import { LoadFailure } from '../../components/load-failure';
import { useToday } from '../../services/use-clock';
import { selectEntries } from '../../storage/journal-queries';
import { tables } from '../../storage/tables';
import { useLoadedRecord, usePagedRecordIds } from '../../storage/use-records';
import { Button } from '../../ui/button';
import { TouchableCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { Column, layoutStyles, Row } from '../../ui/layout';
import { FixedScreen } from '../../ui/screen';
import { SelectionMark } from '../../ui/selection-mark';
import { SkeletonCards } from '../../ui/skeleton';
import { CARD_GAP, SCREEN_MARGIN, spacing } from '../../ui/tokens';
import { useBackButton } from '../../ui/use-back-button';

interface EntryOptionProps {
  entryId: string;
  today: LocalDate;
  isSelected: boolean;
  onToggle: (entryId: string) => void;
}

interface EntryPickerProps {
  selectedIds: string[];
  onToggle: (entryId: string) => void;
  onClose: () => void;
}

const savedEntries = selectEntries('saved');

const EntryOption = memo(function EntryOption({
  entryId,
  today,
  isSelected,
  onToggle,
}: EntryOptionProps): ReactElement | null {
  const entry = useLoadedRecord(tables.entries, entryId);
  if (!entry) return null;
  return (
    <TouchableCard
      role="checkbox"
      aria-checked={isSelected}
      haptic="selection"
      tone={isSelected ? 'primary' : undefined}
      style={styles.option}
      onPress={() => onToggle(entryId)}
    >
      <Row gap="md">
        <Column fill>
          <EntryExcerpt entry={entry} today={today} />
        </Column>
        <SelectionMark isSelected={isSelected} />
      </Row>
    </TouchableCard>
  );
});

/** The picker is not a route, so iOS's back swipe would close Export and drop the selection. */
function useDisabledBackSwipe(): void {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
}

export function EntryPicker({ selectedIds, onToggle, onClose }: EntryPickerProps): ReactElement {
  const today = useToday();
  const {
    status,
    data = [],
    retry,
    loadNextPage,
  } = usePagedRecordIds(tables.entries, savedEntries);
  const selectionText = formatCount(selectedIds.length, 'entry', 'entries');
  useBackButton(onClose);
  useDisabledBackSwipe();
  return (
    <FixedScreen
      header={<Header title="Choose entries" onExit={onClose} />}
      footer={
        data.length > 0 && (
          <Button
            label={selectedIds.length > 0 ? `Use ${selectionText}` : 'Done'}
            onPress={onClose}
          />
        )
      }
    >
      {data.length > 0 ? (
        <FlashList
          data={data}
          extraData={selectedIds}
          keyExtractor={(entryId) => entryId}
          renderItem={({ item: entryId }) => (
            <EntryOption
              entryId={entryId}
              today={today}
              isSelected={selectedIds.includes(entryId)}
              onToggle={onToggle}
            />
          )}
          onEndReached={loadNextPage}
          contentContainerStyle={styles.content}
        />
      ) : (
        <ScrollView contentContainerStyle={[styles.content, layoutStyles.grow]}>
          {status === 'loading' && <SkeletonCards />}
          {status === 'failed' && <LoadFailure onRetry={retry} />}
          {status === 'ready' && (
            <EmptyState
              scene="journal"
              title="No saved entries yet"
              message="Entries appear here once you’ve saved them."
            />
          )}
        </ScrollView>
      )}
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs },
  option: { marginBottom: CARD_GAP },
});
