import { router, useLocalSearchParams } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useMemo, type ReactElement } from 'react';

import { ExportForm } from './export-form';
import { useExportIds } from './use-export';
import { EntryFallbackScreen } from '../../components/entry-fallback-screen';
import { QueryFallback } from '../../components/query-fallback';
import type { ExportScope } from '../../storage/export';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';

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
      <QueryFallback
        status={status}
        onRetry={retry}
        emptyState={{
          scene: 'journal',
          title: 'Nothing to export yet',
          message: 'Once you’ve saved an entry, you can share it with a therapist or keep a copy.',
          action: {
            label: 'Write an entry',
            icon: PenLine,
            onPress: () => router.replace('/entry/new'),
          },
        }}
      />
    </Screen>
  );
}
