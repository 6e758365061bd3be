import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryFallback } from './query-fallback';
import type { QueryStatus } from '../storage/use-storage-query';
import { Header } from '../ui/header';
import { Screen } from '../ui/screen';

interface EntryFallbackScreenProps {
  status: QueryStatus;
  onRetry: () => void;
}

/** Replaces a screen whose journal entry is loading, is unreadable or does not exist. */
export function EntryFallbackScreen({ status, onRetry }: EntryFallbackScreenProps): ReactElement {
  return (
    <Screen header={<Header />}>
      <QueryFallback
        status={status}
        onRetry={onRetry}
        emptyState={{
          scene: 'search',
          title: 'This entry isn’t here',
          message: 'It may have been deleted. The rest of your journal is as you left it.',
          action: { label: 'Open your journal', onPress: () => router.dismissTo('/journal') },
        }}
      />
    </Screen>
  );
}
