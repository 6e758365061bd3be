import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';

import { JournalBrowser } from './journal-browser';
import { JournalNotices } from './journal-notices';
import { LoadFailure } from '../../components/load-failure';
import { TabHeader } from '../../components/tab-header';
import { hasEntriesQuery } from '../../storage/journal-queries';
import { useStorageQuery } from '../../storage/use-storage-query';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { SkeletonCards } from '../../ui/skeleton';

export function JournalScreen(): ReactElement {
  const { status, data: hasEntries, retry } = useStorageQuery(hasEntriesQuery);
  if (hasEntries) return <JournalBrowser />;
  return (
    <Screen header={<TabHeader title="Journal" />}>
      <JournalNotices />
      {status === 'loading' && <SkeletonCards count={4} />}
      {status === 'failed' && <LoadFailure onRetry={retry} />}
      {status === 'ready' && (
        <EmptyState
          scene="journal"
          title="Start with one thought"
          message="Write down what happened and what went through your mind. Two lines are enough."
          action={{
            label: 'Write first entry',
            icon: PenLine,
            onPress: () => router.navigate('/entry/new'),
          }}
        />
      )}
    </Screen>
  );
}
