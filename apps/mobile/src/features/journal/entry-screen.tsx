import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EntryReader } from './entry-reader';
import { EntryFallbackScreen } from '../../components/entry-fallback-screen';
import { tables } from '../../storage/tables';
import { useRecord } from '../../storage/use-records';

export function EntryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { status, data: entry, retry } = useRecord(tables.entries, id);
  if (!entry) return <EntryFallbackScreen status={status} onRetry={retry} />;
  return <EntryReader entry={entry} />;
}
