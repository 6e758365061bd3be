import { PROGRESS_WEEK_COUNT, type ProgressSummary } from '@cbt/core';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useMemo, type ReactElement } from 'react';

import { FrequentDistortions, FrequentEmotions } from './frequent-tags';
import { HelpfulExercises } from './helpful-exercises';
import { HistoryLinks } from './history-links';
import { PanicCard, ReframingCard } from './intensity-cards';
import { MoodTrendCard } from './mood-trend-card';
import { PendingFigures } from './pending-figures';
import { ProgressEmptyState, ProgressSkeleton } from './progress-states';
import { TotalTiles } from './total-tiles';
import { WeeklyCharts } from './weekly-charts';
import { LoadFailure } from '../../components/load-failure';
import { useFocusedQuery } from '../../components/use-focused-query';
import { useToday } from '../../services/use-clock';
import { loadProgressSummary } from '../../storage/progress';
import { tables } from '../../storage/tables';
import { type StorageQuery } from '../../storage/use-storage-query';
import { FadeIn } from '../../ui/fade-in';
import { Header } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CARD_GAP } from '../../ui/tokens';

function ProgressFigures({ summary }: { summary: ProgressSummary }): ReactElement {
  const { sessionCount, entryCount, checkIns } = summary;
  if (sessionCount + entryCount + checkIns.length === 0) return <ProgressEmptyState />;
  return (
    <FadeIn style={{ gap: CARD_GAP }}>
      <TotalTiles summary={summary} />
      <WeeklyCharts summary={summary} />
      <MoodTrendCard summary={summary} />
      <ReframingCard reframing={summary.reframing} />
      <FrequentEmotions summary={summary} />
      <FrequentDistortions summary={summary} />
      <PanicCard panic={summary.panic} />
      <HelpfulExercises exercises={summary.helpfulExercises} />
      <PendingFigures summary={summary} />
      <HistoryLinks />
    </FadeIn>
  );
}

export function ProgressScreen(): ReactElement {
  const today = useToday();
  const query = useMemo<StorageQuery<ProgressSummary>>(
    () => ({
      tables: [tables.sessions, tables.entries, tables.checkIns],
      load: (storage) => loadProgressSummary(storage, today),
    }),
    [today],
  );
  const { status, data: summary, retry } = useFocusedQuery(query);
  const exportButton = (
    <IconButton icon={Share} label="Export journal" onPress={() => router.navigate('/export')} />
  );

  return (
    <Screen header={<Header title={`Last ${PROGRESS_WEEK_COUNT} weeks`} actions={exportButton} />}>
      <Text variant="title">Progress</Text>
      {summary && <ProgressFigures summary={summary} />}
      {!summary && status === 'loading' && <ProgressSkeleton />}
      {status === 'failed' && <LoadFailure onRetry={retry} />}
    </Screen>
  );
}
