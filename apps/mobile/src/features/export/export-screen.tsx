import { router, useLocalSearchParams } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useMemo, type ReactElement } from 'react';

import { ExportForm } from './export-form';
import { useExportIds } from './use-export';
import { EntryFallbackScreen } from '../../components/entry-fallback-screen';
import { LoadFailure } from '../../components/load-failure';
import type { ExportScope } from '../../storage/export';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { SkeletonCards } from '../../ui/skeleton';

export function ExportScreen(): ReactElement {
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  const availableScope = useMemo<ExportScope>(
    () => (entryId ? { kind: 'entries', entryIds: [entryId] } : { kind: 'all' }),
    [entryId],
  );
  const { status, data, retry } = useExportIds(availableScope);
  if (data && data.entryIds.length + data.sessionIds.length > 0)
    return <ExportForm key={entryId} entryId={entryId} />;
  if (entryId) return <EntryFallbackScreen status={status} onRetry={retry} />;
  return (
    <Screen header={<Header title="Export" />}>
      {status === 'loading' && <SkeletonCards />}
      {status === 'failed' && <LoadFailure onRetry={retry} />}
      {status === 'ready' && (
        <EmptyState
          scene="journal"
          title="Nothing to export yet"
          message="Once you’ve saved an entry, you can share it with a therapist or keep a copy."
          action={{
            label: 'Write an entry',
            icon: PenLine,
            onPress: () => router.replace('/entry/new'),
          }}
        />
      )}
    </Screen>
  );
}
