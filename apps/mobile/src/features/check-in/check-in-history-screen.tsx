import {
  checkInMoodLabels,
  formatRelativeDay,
  isBlank,
  type CheckIn,
  type LocalDate,
} from '@cbt/core';
import { memo, useState, type ReactElement } from 'react';

import { CheckInSheet } from './check-in-sheet';
import { MoodFace } from './mood-face';
import { RecordList } from '../../components/record-list';
import { useToday } from '../../services/use-clock';
import { newestCheckInsSelection } from '../../storage/check-ins';
import { tables } from '../../storage/tables';
import { useLoadedRecord } from '../../storage/use-records';
import { TouchableCard } from '../../ui/card';
import { Header } from '../../ui/header';
import { Column, Row } from '../../ui/layout';
import { FixedScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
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
    <TouchableCard onPress={() => onPress(checkIn)}>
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

export function CheckInHistoryScreen(): ReactElement {
  const today = useToday();
  const [editedCheckIn, setEditedCheckIn] = useState<CheckIn>();
  return (
    <FixedScreen header={<Header title="Check-ins" />}>
      <RecordList
        table={tables.checkIns}
        selection={newestCheckInsSelection}
        renderRecord={(id) => (
          <CheckInRow checkInId={id} today={today} onPress={setEditedCheckIn} />
        )}
        emptyState={{
          scene: 'progress',
          title: 'No check-ins yet',
          message: 'Tap a face on Home to record your day.',
          action: { label: 'Check in now', onPress: openHome },
        }}
      />
      {editedCheckIn && (
        <CheckInSheet checkIn={editedCheckIn} onClose={() => setEditedCheckIn(undefined)} />
      )}
    </FixedScreen>
  );
}
