import { categoryLabels, listProgrammeStatuses, type ProgrammeStatus } from '@cbt/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openProgramme } from './programme-navigation';
import { formatCompletedDays, ProgrammeProgressBar } from './programme-progress-bar';
import { categoryTones } from '../../components/category-tones';
import { LoadFailure } from '../../components/load-failure';
import { useToday } from '../../services/use-clock';
import { useSettings } from '../../storage/settings';
import { tables } from '../../storage/tables';
import { useRecords } from '../../storage/use-records';
import { TouchableCard } from '../../ui/card';
import { Header } from '../../ui/header';
import { Illustration } from '../../ui/illustrations/illustration';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { SkeletonCards } from '../../ui/skeleton';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { radii, spacing } from '../../ui/tokens';

function ProgrammeCard({ status }: { status: ProgrammeStatus }): ReactElement {
  const { focusArea, title, description } = status.programme;
  const isFinished = status.nextDay === undefined;
  const isInProgress = !isFinished && status.completedDayIndexes.size > 0;
  return (
    <TouchableCard onPress={() => openProgramme(focusArea)} style={styles.card}>
      <Illustration scene={focusArea} style={styles.picture} />
      <Column gap="sm" style={styles.details}>
        <Text variant="heading" accessibilityRole="text">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
        <Row wrap gap="sm">
          <Tag label={categoryLabels[focusArea].title} tone={categoryTones[focusArea]} />
          {isInProgress && <Tag label={formatCompletedDays(status)} />}
          {isFinished && <Tag label="Finished" tone="primary" icon={Check} />}
        </Row>
        {isInProgress && (
          <View aria-hidden style={styles.progress}>
            <ProgrammeProgressBar status={status} />
          </View>
        )}
      </Column>
    </TouchableCard>
  );
}

export function ProgrammeListScreen(): ReactElement {
  const today = useToday();
  const { focusAreas } = useSettings();
  const progress = useRecords(tables.programmeProgress);
  return (
    <Screen header={<Header />}>
      <Text variant="title">Programmes</Text>
      <Text color="textSecondary">
        Seven days, each with a one-minute lesson and an exercise. Every lesson is free.
      </Text>
      {progress.status === 'loading' && <SkeletonCards />}
      {progress.status === 'failed' && <LoadFailure onRetry={progress.retry} />}
      {progress.data &&
        listProgrammeStatuses(focusAreas, progress.data, today).map((status) => (
          <ProgrammeCard key={status.programme.focusArea} status={status} />
        ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  picture: { aspectRatio: 2, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  details: { padding: spacing.lg },
  progress: { marginTop: spacing.xs },
});
