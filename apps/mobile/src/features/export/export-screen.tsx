import { router, useLocalSearchParams } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useMemo, type ReactElement } from 'react';

import { ExportForm } from './export-form';
import { useExportIds } from './use-export';
import { LoadFailure } from '../../components/load-failure';
import type { ExportScope } from '../../storage/export';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { SkeletonCards } from '../../ui/skeleton';

function NothingToExport({ isEntryMissing }: { isEntryMissing: boolean }): ReactElement {
  if (isEntryMissing) {
    return (
      <EmptyState
        scene="search"
        title="This entry isn’t here"
        message="It may have been deleted, or it may still be a draft."
        action={{ label: 'Open journal', onPress: () => router.dismissTo('/journal') }}
      />
    );
  }
  return (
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
  );
}

export function ExportScreen(): ReactElement {
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  const availableScope = useMemo<ExportScope>(
    () => (entryId ? { kind: 'entries', entryIds: [entryId] } : { kind: 'all' }),
    [entryId],
  );
  const { status, data, retry } = useExportIds(availableScope);
  if (data && data.entryIds.length + data.sessionIds.length > 0)
    return <ExportForm key={entryId} entryId={entryId} />;
  return (
    <Screen header={<Header title="Export" />}>
      {status === 'loading' && <SkeletonCards />}
      {status === 'failed' && <LoadFailure onRetry={retry} />}
      {status === 'ready' && <NothingToExport isEntryMissing={Boolean(entryId)} />}
    </Screen>
  );
}
