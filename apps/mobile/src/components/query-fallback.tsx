import type { ComponentProps, ReactElement } from 'react';

import { LoadFailure } from './load-failure';
import type { QueryStatus } from '../storage/use-storage-query';
import { EmptyState } from '../ui/empty-state';
import { SkeletonCards } from '../ui/skeleton';

interface QueryFallbackProps {
  status: QueryStatus;
  onRetry: () => void;
  /** Shown when `status` is `ready`. */
  emptyState: ComponentProps<typeof EmptyState>;
}

/** Replaces the data of a storage query that is loading, has failed or has found nothing. */
export function QueryFallback({ status, onRetry, emptyState }: QueryFallbackProps): ReactElement {
  if (status === 'loading') return <SkeletonCards />;
  if (status === 'failed') return <LoadFailure onRetry={onRetry} />;
  return <EmptyState {...emptyState} />;
}
