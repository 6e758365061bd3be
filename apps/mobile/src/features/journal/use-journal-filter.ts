import { useEffect, useMemo, useState } from 'react';

import { selectEntries } from '../../storage/journal-queries';
import type { Selection } from '../../storage/record-sql';

// Each search scans the journal, so it waits for a pause in typing.
export const SEARCH_DELAY_MS = 200;

interface JournalFilter {
  typedText: string;
  setTypedText: (text: string) => void;
  emotionName: string | undefined;
  setEmotionName: (name: string | undefined) => void;
  isActive: boolean;
  clearFilter: () => void;
  selections: { saved: Selection; drafts: Selection };
}

export function useJournalFilter(): JournalFilter {
  const [typedText, setTypedText] = useState('');
  const [searchText, setSearchText] = useState('');
  const [emotionName, setEmotionName] = useState<string>();

  useEffect(() => {
    if (typedText === searchText) return;
    const timer = setTimeout(() => setSearchText(typedText), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedText, searchText]);

  const selections = useMemo(
    () => ({
      saved: selectEntries('saved', { searchText, emotionName }),
      drafts: selectEntries('draft', { searchText, emotionName }),
    }),
    [searchText, emotionName],
  );

  return {
    typedText,
    setTypedText,
    emotionName,
    setEmotionName,
    selections,
    isActive: searchText !== '' || emotionName !== undefined,
    clearFilter() {
      setTypedText('');
      setSearchText('');
      setEmotionName(undefined);
    },
  };
}
