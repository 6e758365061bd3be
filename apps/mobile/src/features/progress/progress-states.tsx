import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { HistoryLinks } from './history-links';
import { useActivity } from './use-activity';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { Skeleton } from '../../ui/skeleton';
import { radii } from '../../ui/tokens';

const TILE_COUNT = 3;

export function ProgressSkeleton(): ReactElement {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="md">
      <Row gap="sm">
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <Column key={index} fill>
            <Skeleton height={76} radius={radii.card} />
          </Column>
        ))}
      </Row>
      <Skeleton height={210} radius={radii.card} />
      <Skeleton height={210} radius={radii.card} />
    </Column>
  );
}

/** For a period with no records. Someone with earlier records can still reach them. */
export function ProgressEmptyState(): ReactElement {
  const { status, data: activity } = useActivity();
  if (status === 'loading' && !activity) return <ProgressSkeleton />;
  const hasOtherRecords = activity?.lastUseDate !== undefined;
  return (
    <>
      <EmptyState
        scene="progress"
        title={hasOtherRecords ? 'Ready when you are' : 'See what helps you'}
        message="Exercises, journal entries and check-ins build a picture here. It stays on this phone."
        action={{ label: 'Find an exercise', onPress: () => router.dismissTo('/exercises') }}
      />
      {hasOtherRecords && <HistoryLinks />}
    </>
  );
}
