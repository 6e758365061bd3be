import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { DraftList } from './draft-list';
import { EmotionFilter } from './emotion-filter';
import { EntryList } from './entry-list';
import { JournalNotices } from './journal-notices';
import { useJournalFilter } from './use-journal-filter';
import { TabHeader } from '../../components/tab-header';
import { tables } from '../../storage/tables';
import { useRecords } from '../../storage/use-records';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { FixedScreen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';

// The width at which Search and Export fit between the title and Panic help.
const MIN_WIDTH_FOR_HEADER_ACTIONS = 300 + 2 * MIN_TOUCH_SIZE;

/** The Journal tab once it has an entry or a draft. */
export function JournalBrowser(): ReactElement {
  const filter = useJournalFilter();
  const { data: drafts = [] } = useRecords(tables.entries, filter.selections.drafts);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / Math.max(1, fontScale) < MIN_WIDTH_FOR_HEADER_ACTIONS;

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    filter.setTypedText('');
  }

  function startEntry(): void {
    // An active filter could hide the new entry once it is saved.
    filter.clearFilter();
    router.navigate('/entry/new');
  }

  const newEntryAction = { label: 'New entry', icon: Plus, onPress: startEntry };
  const searchField = (
    <SearchField
      autoFocus={!isNarrow}
      label="Search entries"
      placeholder="Search"
      value={filter.typedText}
      onChangeText={filter.setTypedText}
    />
  );
  const exportButton = (
    <IconButton icon={Share} label="Export journal" onPress={() => router.navigate('/export')} />
  );
  const wideHeader = (
    <>
      <TabHeader
        title="Journal"
        actions={
          <>
            <IconButton
              icon={isSearchOpen ? X : Search}
              label={isSearchOpen ? 'Close search' : 'Search'}
              onPress={toggleSearch}
            />
            {exportButton}
          </>
        }
      />
      {isSearchOpen && <Column style={styles.bar}>{searchField}</Column>}
    </>
  );
  const listHeader = (
    <Column gap="md" style={styles.bar}>
      <JournalNotices />
      {isNarrow && (
        <Row gap="sm">
          <Column fill>{searchField}</Column>
          {exportButton}
        </Row>
      )}
      <EmotionFilter value={filter.emotionName} onChange={filter.setEmotionName} />
      {drafts.length > 0 && <DraftList drafts={drafts} />}
    </Column>
  );

  /** Fills the list when it has no saved entry to show. */
  function renderEmptyState(): ReactElement | null {
    if (!filter.isActive) {
      return (
        <EmptyState
          scene="journal"
          title="Whenever you’re ready"
          message="Entries appear here once you’ve saved them."
          action={newEntryAction}
        />
      );
    }
    if (drafts.length > 0) return null;
    return (
      <EmptyState
        scene="search"
        title="Nothing matches"
        message="Try another word or a different emotion."
        action={{ label: 'Show all entries', onPress: filter.clearFilter }}
      />
    );
  }

  return (
    <FixedScreen header={isNarrow ? <TabHeader title="Journal" /> : wideHeader}>
      <EntryList
        selection={filter.selections.saved}
        header={listHeader}
        emptyState={renderEmptyState()}
        floatingAction={filter.typedText === '' ? newEntryAction : undefined}
      />
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
