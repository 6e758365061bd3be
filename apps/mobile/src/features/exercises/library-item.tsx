import { categoryLabels } from '@cbt/core';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LibraryRow } from './library-rows';
import { ExerciseCard } from '../../components/exercise-card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { CARD_GAP, spacing } from '../../ui/tokens';

const favouriteAccessory = {
  element: <Icon icon={Heart} color="primary" isFilled />,
  label: 'Favourite',
};

export function LibraryItem({ row }: { row: LibraryRow }): ReactElement {
  return (
    <View style={styles.item}>
      {row.kind === 'heading' ? (
        <Text variant="heading" style={styles.heading}>
          {categoryLabels[row.category].title}
        </Text>
      ) : (
        <ExerciseCard
          exercise={row.exercise}
          destination="detail"
          accessory={row.isFavourite ? favouriteAccessory : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: CARD_GAP },
  heading: { paddingTop: spacing.xs },
});
