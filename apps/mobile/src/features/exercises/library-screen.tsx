import { isBlank, searchExercises } from '@cbt/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LibraryControls } from './library-controls';
import { LibraryItem } from './library-item';
import { buildLibraryRows, type LibraryFilter, type LibraryRow } from './library-rows';
import { LoadFailure } from '../../components/load-failure';
import { TabHeader } from '../../components/tab-header';
import { useAnnouncement } from '../../services/use-announcement';
import { favouriteIdsQuery } from '../../storage/favourites';
import { useStorageQuery } from '../../storage/use-storage-query';
import { EmptyState } from '../../ui/empty-state';
import { FixedScreen } from '../../ui/screen';
import { SkeletonCards } from '../../ui/skeleton';
import { SCREEN_MARGIN } from '../../ui/tokens';

const NO_RESULTS_TITLE = 'No exercises found';

export function LibraryScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<LibraryFilter>('all');
  const favourites = useStorageQuery(favouriteIdsQuery);
  const listRef = useRef<FlashListRef<LibraryRow>>(null);
  const matchingExercises = searchExercises(searchText);
  const rows = buildLibraryRows(matchingExercises, filter, favourites.data);
  const isSearching = !isBlank(searchText);
  useScrollToTop(listRef);
  useAnnouncement(isSearching && rows.length === 0 ? NO_RESULTS_TITLE : undefined);

  function renderEmptyState(): ReactElement {
    if (matchingExercises.length === 0) {
      return (
        <EmptyState
          scene="search"
          title={NO_RESULTS_TITLE}
          message="No title matches that. Try a word such as breath, worry or sleep."
          action={{ label: 'Browse exercises', onPress: () => setSearchText('') }}
        />
      );
    }
    if (isSearching) {
      return (
        <EmptyState
          scene="search"
          title={NO_RESULTS_TITLE}
          message="Nothing matches here, but something does elsewhere in the library."
          action={{ label: 'Search all exercises', onPress: () => setFilter('all') }}
        />
      );
    }
    if (favourites.status === 'loading') return <SkeletonCards />;
    if (favourites.status === 'failed') return <LoadFailure onRetry={favourites.retry} />;
    return (
      <EmptyState
        scene="stress"
        title="Keep what helps close"
        message="Open an exercise and tap the heart, and it will be waiting for you here."
        action={{ label: 'Browse exercises', onPress: () => setFilter('all') }}
      />
    );
  }

  return (
    <FixedScreen header={<TabHeader title="Exercises" />}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => <LibraryItem row={item} />}
        ListHeaderComponent={
          <LibraryControls
            searchText={searchText}
            filter={filter}
            onChangeSearchText={setSearchText}
            onChangeFilter={setFilter}
          />
        }
        ListEmptyComponent={renderEmptyState()}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </FixedScreen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SCREEN_MARGIN } });
