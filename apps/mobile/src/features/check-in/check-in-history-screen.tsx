import {
  checkInMoodLabels,
  formatRelativeDay,
  isBlank,
  type CheckIn,
  type LocalDate,
} from '@cbt/core';
import { FlashList } from '@shopify/flash-list';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CheckInSheet } from './check-in-sheet';
import { MoodFace } from './mood-face';
import { LoadFailure } from '../../components/load-failure';
import { useToday } from '../../services/use-clock';
import { newestCheckInsSelection } from '../../storage/check-ins';
import { tables } from '../../storage/tables';
import { useLoadedRecord, usePagedRecordIds } from '../../storage/use-records';
import { TouchableCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { Column, Row } from '../../ui/layout';
import { FixedScreen, Screen } from '../../ui/screen';
import { SkeletonCards } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { CARD_GAP, SCREEN_MARGIN, spacing } from '../../ui/tokens';
import { openHome } from '../shell/open-home';

interface CheckInRowProps {
  checkInId: string;
  today: LocalDate;
  onPress: (checkIn: CheckIn) => void;
}

const CheckInRow = memo(function CheckInRow({ checkInId, today, onPress }: CheckInRowProps) {
  const checkIn = useLoadedRecord(tables.checkIns, checkInId);
  if (!checkIn) return null;
  return (
    <TouchableCard onPress={() => onPress(checkIn)} style={styles.row}>
      <Row gap="md">
        <MoodFace mood={checkIn.mood} size={44} />
        <Column fill>
          <Text variant="bodyStrong">{checkInMoodLabels[checkIn.mood]}</Text>
          <Text variant="caption" color="textSecondary">
            {formatRelativeDay(checkIn.localDate, today)}
          </Text>
        </Column>
      </Row>
      {!isBlank(checkIn.note) && <Text numberOfLines={4}>{checkIn.note}</Text>}
    </TouchableCard>
  );
});

function CheckInsEmptyState(): ReactElement {
  return (
    <EmptyState
      scene="progress"
      title="No check-ins yet"
      message="Tap a face on Home to record how a day feels."
      action={{ label: 'Check in now', onPress: openHome }}
    />
  );
}

export function CheckInHistoryScreen(): ReactElement {
  const today = useToday();
  const checkInIds = usePagedRecordIds(tables.checkIns, newestCheckInsSelection);
  const [editedCheckIn, setEditedCheckIn] = useState<CheckIn>();
  const header = <Header title="Check-ins" />;

  return (
    <>
      {checkInIds.data?.length ? (
        <FixedScreen header={header}>
          <FlashList
            data={checkInIds.data}
            keyExtractor={(id) => id}
            renderItem={({ item }) => (
              <CheckInRow checkInId={item} today={today} onPress={setEditedCheckIn} />
            )}
            onEndReached={checkInIds.loadNextPage}
            contentContainerStyle={styles.list}
          />
        </FixedScreen>
      ) : (
        <Screen header={header}>
          {checkInIds.status === 'loading' && <SkeletonCards />}
          {checkInIds.status === 'failed' && <LoadFailure onRetry={checkInIds.retry} />}
          {checkInIds.status === 'ready' && <CheckInsEmptyState />}
        </Screen>
      )}
      {editedCheckIn && (
        <CheckInSheet checkIn={editedCheckIn} onClose={() => setEditedCheckIn(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs },
  row: { marginBottom: CARD_GAP },
});
