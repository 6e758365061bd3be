import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LoadFailure } from './load-failure';
import type { QueryStatus } from '../storage/use-storage-query';
import { EmptyState } from '../ui/empty-state';
import { Header } from '../ui/header';
import { Screen } from '../ui/screen';
import { SkeletonCards } from '../ui/skeleton';

interface EntryFallbackScreenProps {
  status: QueryStatus;
  onRetry: () => void;
}

/** Replaces a screen whose journal entry is loading, is unreadable or does not exist. */
export function EntryFallbackScreen({ status, onRetry }: EntryFallbackScreenProps): ReactElement {
  return (
    <Screen header={<Header />}>
      {status === 'loading' && <SkeletonCards />}
      {status === 'failed' && <LoadFailure onRetry={onRetry} />}
      {status === 'ready' && (
        <EmptyState
          scene="search"
          title="This entry isn’t here"
          message="It may have been deleted. The rest of your journal is as you left it."
          action={{ label: 'Open your journal', onPress: () => router.dismissTo('/journal') }}
        />
      )}
    </Screen>
  );
}
