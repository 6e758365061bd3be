import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DraftList } from './draft-list';
import { EmotionFilter } from './emotion-filter';
import { EntryList } from './entry-list';
import { JournalNotices } from './journal-notices';
import { useDebouncedValue } from './use-debounced-value';
import { TabHeader } from '../../components/tab-header';
import { selectEntries } from '../../storage/journal-queries';
import { tables } from '../../storage/tables';
import { useRecords } from '../../storage/use-records';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { FixedScreen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { BUTTON_HEIGHT, SCREEN_MARGIN, spacing } from '../../ui/tokens';

export const SEARCH_DELAY_MS = 200;

/** The Journal tab once it has an entry or a draft. */
export function JournalBrowser(): ReactElement {
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [typedText, setTypedText] = useState('');
  const [emotionName, setEmotionName] = useState<string>();
  const searchText = useDebouncedValue(typedText, SEARCH_DELAY_MS);
  const selections = useMemo(
    () => ({
      saved: selectEntries('saved', { searchText, emotionName }),
      drafts: selectEntries('draft', { searchText, emotionName }),
    }),
    [searchText, emotionName],
  );
  const { data: drafts = [] } = useRecords(tables.entries, selections.drafts);
  const isFiltered = searchText !== '' || emotionName !== undefined;

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    setTypedText('');
  }

  function clearFilters(): void {
    setIsSearchOpen(false);
    setTypedText('');
    setEmotionName(undefined);
  }

  const header = (
    <Column style={isSearchOpen && styles.searchHeader}>
      <TabHeader
        title="Journal"
        actions={
          <>
            <IconButton
              icon={isSearchOpen ? X : Search}
              label={isSearchOpen ? 'Close search' : 'Search'}
              onPress={toggleSearch}
            />
            <IconButton
              icon={Share}
              label="Export journal"
              onPress={() => router.navigate('/export')}
            />
          </>
        }
      />
      {isSearchOpen && (
        <SearchField
          autoFocus
          label="Search your journal"
          value={typedText}
          onChangeText={setTypedText}
        />
      )}
    </Column>
  );
  const noResults = (
    <EmptyState
      scene="search"
      title="Nothing matches"
      message="Try another word or a different emotion."
      action={{ label: 'Show all entries', onPress: clearFilters }}
    />
  );

  return (
    <FixedScreen header={header}>
      <EntryList
        selection={selections.saved}
        header={
          <Column gap="md" style={styles.listHeader}>
            <JournalNotices />
            <EmotionFilter value={emotionName} onChange={setEmotionName} />
            {drafts.length > 0 && <DraftList drafts={drafts} />}
          </Column>
        }
        emptyState={isFiltered && drafts.length === 0 ? noResults : null}
        bottomPadding={isSearchOpen ? 0 : BUTTON_HEIGHT + spacing.xl}
      />
      {!isSearchOpen && (
        <Button
          label="New entry"
          icon={Plus}
          onPress={() => router.navigate('/entry/new')}
          style={styles.floatingButton}
        />
      )}
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  searchHeader: { paddingBottom: spacing.sm },
  listHeader: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  floatingButton: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: spacing.lg,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.22)',
  },
});
