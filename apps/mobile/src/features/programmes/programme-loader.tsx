import { findProgramme, getProgrammeStatus, type ProgrammeStatus } from '@cbt/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LoadFailure } from '../../components/load-failure';
import { useToday } from '../../services/use-clock';
import { tables } from '../../storage/tables';
import { useRecords } from '../../storage/use-records';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { SkeletonCards } from '../../ui/skeleton';

interface ProgrammeLoaderProps {
  children: (status: ProgrammeStatus) => ReactElement;
}

export function ProgrammeNotFound(): ReactElement {
  return (
    <Screen header={<Header />}>
      <EmptyState
        scene="search"
        title="That page isn’t here"
        message="The link doesn’t match any of the programmes."
        action={{ label: 'See all programmes', onPress: () => router.replace('/programmes') }}
      />
    </Screen>
  );
}

/** Renders `children` once the progress of the route's programme has loaded. */
export function ProgrammeLoader({ children }: ProgrammeLoaderProps): ReactElement {
  const today = useToday();
  const programme = findProgramme(useLocalSearchParams<{ area: string }>().area);
  const { status, data: progressRecords, retry } = useRecords(tables.programmeProgress);
  if (!programme) return <ProgrammeNotFound />;
  if (progressRecords)
    return children(getProgrammeStatus(programme.focusArea, progressRecords, today));
  return (
    <Screen header={<Header title={programme.title} />}>
      {status === 'failed' ? <LoadFailure onRetry={retry} /> : <SkeletonCards />}
    </Screen>
  );
}
