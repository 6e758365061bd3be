import { checkInMoodLabels, checkInMoods, type CheckInMood, type LocalDate } from '@cbt/core';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MoodFace } from './mood-face';
import { confirmWrite } from '../../components/save-failure';
import { useServices } from '../../services/services';
import { saveCheckInMood } from '../../storage/check-ins';
import { useStorage } from '../../storage/storage-provider';
import { tables } from '../../storage/tables';
import { useLoadedRecord } from '../../storage/use-records';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface MoodPickerProps {
  localDate: LocalDate;
  onSelect?: () => void;
}

const MAX_FACE_SIZE = 50;
const FACE_WIDTH_RATIO = 0.13;

/** Five faces. A tap saves that mood to the check-in of `localDate`. */
export function MoodPicker({ localDate, onSelect }: MoodPickerProps): ReactElement {
  const colors = useColors();
  const storage = useStorage();
  const { clock } = useServices();
  const selectedMood = useLoadedRecord(tables.checkIns, localDate)?.mood;
  const faceSize = Math.min(MAX_FACE_SIZE, useWindowDimensions().width * FACE_WIDTH_RATIO);

  function saveMood(mood: CheckInMood): void {
    const updatedAt = clock.now().toISOString();
    void confirmWrite(saveCheckInMood(storage, { localDate, mood, updatedAt }));
    onSelect?.();
  }

  return (
    <Row role="radiogroup" aria-label="Mood" style={styles.row}>
      {checkInMoods.map((mood) => {
        const isSelected = mood === selectedMood;
        const isDimmed = selectedMood !== undefined && !isSelected;
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => saveMood(mood)}
            style={styles.option}
          >
            <View
              style={[
                styles.ring,
                isSelected && { borderColor: colors.primary },
                isDimmed && styles.dimmed,
              ]}
            >
              <MoodFace mood={mood} size={faceSize} />
            </View>
            <Text
              variant={isSelected ? 'label' : 'footnote'}
              color={isSelected ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {checkInMoodLabels[mood]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.sm },
  option: { flex: 1, alignItems: 'center', gap: 2 },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.pill },
  dimmed: { opacity: 0.55 },
});
