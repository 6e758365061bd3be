import { isBlank, type CheckIn } from '@cbt/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CheckInReply } from './check-in-reply';
import { CheckInSheet } from './check-in-sheet';
import { MoodPicker } from './mood-picker';
import { useToday } from '../../services/use-clock';
import { tables } from '../../storage/tables';
import { useRecord } from '../../storage/use-records';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { layoutStyles, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';

export function CheckInCard({ onMoodSelect }: { onMoodSelect: () => void }): ReactElement {
  const today = useToday();
  const { data: checkIn } = useRecord(tables.checkIns, today);
  // The sheet holds its own record, so that it stays open and keeps its day past midnight.
  const [editedCheckIn, setEditedCheckIn] = useState<CheckIn>();

  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between" style={styles.titleRow}>
        <Text
          variant="bodyStrong"
          accessibilityRole="header"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[layoutStyles.shrink, styles.title]}
        >
          How are you today?
        </Text>
        {checkIn && (
          <Button
            label={isBlank(checkIn.note) ? 'Add a note' : 'Edit note'}
            variant="plain"
            size="compact"
            onPress={() => setEditedCheckIn(checkIn)}
            style={styles.noteButton}
          />
        )}
      </Row>
      <MoodPicker localDate={today} onSelect={onMoodSelect} />
      {checkIn && <CheckInReply key={checkIn.mood} mood={checkIn.mood} />}
      {editedCheckIn && (
        <CheckInSheet checkIn={editedCheckIn} onClose={() => setEditedCheckIn(undefined)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  titleRow: { minHeight: MIN_TOUCH_SIZE, marginTop: -spacing.md },
  title: { paddingVertical: 10 },
  noteButton: { paddingHorizontal: 0 },
});
