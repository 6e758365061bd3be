import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { AnalysisView } from './analysis-view';
import { EntryFallbackScreen } from '../../components/entry-fallback-screen';
import { selectByParent } from '../../storage/record-sql';
import { tables } from '../../storage/tables';
import { useRecord, useRecords } from '../../storage/use-records';

export function AnalysisScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const selection = useMemo(() => ({ ...selectByParent(id), orderBy: 'sort_key DESC' }), [id]);
  const entry = useRecord(tables.entries, id);
  const analyses = useRecords(tables.analyses, selection);
  if (!entry.data) return <EntryFallbackScreen status={entry.status} onRetry={entry.retry} />;
  if (!analyses.data)
    return <EntryFallbackScreen status={analyses.status} onRetry={analyses.retry} />;
  return (
    <AnalysisView
      entry={entry.data}
      analysis={analyses.data.find(({ state }) => state === 'done')}
      attempt={analyses.data.find(({ state }) => state !== 'done')}
    />
  );
}
