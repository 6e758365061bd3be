import { categoryLabels, focusAreas, MAX_FOCUS_AREAS, type FocusArea } from '@cbt/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PictureCard, thumbnailStyle } from './picture-card';
import { Illustration } from '../ui/illustrations/illustration';
import { Column } from '../ui/layout';
import { SelectionMark } from '../ui/selection-mark';
import { useColors } from '../ui/theme';
import { showToast } from '../ui/toast';
import { spacing } from '../ui/tokens';

interface FocusAreaPickerProps {
  value: readonly FocusArea[];
  onChange: (value: FocusArea[]) => void;
}

export function FocusAreaPicker({ value, onChange }: FocusAreaPickerProps): ReactElement {
  const colors = useColors();

  function toggleArea(area: FocusArea): void {
    if (value.includes(area)) onChange(value.filter((selectedArea) => selectedArea !== area));
    else if (value.length < MAX_FOCUS_AREAS) onChange([...value, area]);
    else showToast('info', `You can pick up to ${MAX_FOCUS_AREAS}. Untick one to swap it.`);
  }

  return (
    <Column gap="md">
      {focusAreas.map((area) => {
        const isSelected = value.includes(area);
        return (
          <PictureCard
            key={area}
            role="checkbox"
            aria-checked={isSelected}
            haptic="selection"
            picture={<Illustration scene={area} style={thumbnailStyle} />}
            title={categoryLabels[area].title}
            subtitle={categoryLabels[area].summary}
            trailing={<SelectionMark isSelected={isSelected} />}
            onPress={() => toggleArea(area)}
            style={[styles.card, { borderColor: isSelected ? colors.primary : colors.surface }]}
          />
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, gap: spacing.md, padding: spacing.sm, paddingRight: spacing.md },
});
