import { categoryLabels, exerciseCategories } from '@cbt/core';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LibraryFilter } from './library-rows';
import { Chip, ChipScroller } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { SearchField } from '../../ui/search-field';
import { spacing } from '../../ui/tokens';

interface LibraryControlsProps {
  searchText: string;
  filter: LibraryFilter;
  onChangeSearchText: (searchText: string) => void;
  onChangeFilter: (filter: LibraryFilter) => void;
}

const filterChips: { value: LibraryFilter; label: string; icon?: LucideIcon }[] = [
  { value: 'all', label: 'All' },
  { value: 'favourites', label: 'Favourites', icon: Heart },
  ...exerciseCategories.map((value) => ({ value, label: categoryLabels[value].shortTitle })),
];

export function LibraryControls({
  searchText,
  filter,
  onChangeSearchText,
  onChangeFilter,
}: LibraryControlsProps): ReactElement {
  return (
    <Column gap="md" style={styles.controls}>
      <Row gap="sm">
        <Column fill>
          <SearchField
            label="Search exercises"
            value={searchText}
            onChangeText={onChangeSearchText}
          />
        </Column>
        <IconButton
          icon={History}
          label="Your sessions"
          onPress={() => router.navigate('/history')}
        />
      </Row>
      <ChipScroller>
        {filterChips.map(({ value, ...chip }) => (
          <Chip
            key={value}
            role="radio"
            isSelected={value === filter}
            onPress={() => onChangeFilter(value)}
            {...chip}
          />
        ))}
      </ChipScroller>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
