import type { Settings } from '@cbt/core';
import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppearancePreview } from './appearance-preview';
import { useUpdateSettings } from '../../components/use-update-settings';
import { useSettings } from '../../storage/settings';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SelectionMark } from '../../ui/selection-mark';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const appearances: Settings['appearance'][] = ['system', 'light', 'dark'];
const appearanceLabels = { system: 'System', light: 'Light', dark: 'Dark' };

export function AppearanceRow(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Moon}
        title="Appearance"
        value={appearanceLabels[settings.appearance]}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title="Appearance" onClose={() => setIsSheetOpen(false)}>
        <Row role="radiogroup" gap="md">
          {appearances.map((appearance) => (
            <Touchable
              key={appearance}
              role="radio"
              aria-checked={appearance === settings.appearance}
              haptic="selection"
              onPress={() => void updateSettings({ appearance })}
              style={styles.option}
            >
              <AppearancePreview appearance={appearance} />
              <Text variant="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {appearanceLabels[appearance]}
              </Text>
              <SelectionMark isSelected={appearance === settings.appearance} />
            </Touchable>
          ))}
        </Row>
        <Text variant="caption" color="textSecondary" align="center">
          System follows your phone. Panic help is always dark.
        </Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ option: { flex: 1, alignItems: 'center', gap: spacing.sm } });
