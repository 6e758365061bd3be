import { formatEmotionName } from '@cbt/core';
import { useState, type ReactElement } from 'react';

import { LoadFailure } from '../../components/load-failure';
import { allEmotionNamesQuery, recentEmotionNamesQuery } from '../../storage/journal-queries';
import { useStorageQuery } from '../../storage/use-storage-query';
import { Chip, ChipScroller } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { SkeletonCards } from '../../ui/skeleton';

interface EmotionFilterProps {
  value: string | undefined;
  onChange: (emotionName: string | undefined) => void;
}

const MAX_CHIP_COUNT = 6;

/** Offers the most frequent recent emotions as chips, and every recorded one in a sheet. */
export function EmotionFilter({ value, onChange }: EmotionFilterProps): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: recentNames = [] } = useStorageQuery(recentEmotionNamesQuery);
  const allNames = useStorageQuery(isSheetOpen ? allEmotionNamesQuery : undefined);
  const chipNames = new Set(recentNames.slice(0, MAX_CHIP_COUNT));
  if (value) chipNames.add(value);

  function renderChip(name: string): ReactElement {
    return (
      <Chip
        key={name}
        role="radio"
        label={formatEmotionName(name)}
        isSelected={name === value}
        onPress={() => {
          setIsSheetOpen(false);
          onChange(name);
        }}
      />
    );
  }

  if (chipNames.size === 0) return null;
  return (
    <>
      <ChipScroller>
        <Chip role="radio" label="All" isSelected={!value} onPress={() => onChange(undefined)} />
        {[...chipNames].map(renderChip)}
        <Chip label="More" onPress={() => setIsSheetOpen(true)} />
      </ChipScroller>
      <Sheet isOpen={isSheetOpen} title="Filter by emotion" onClose={() => setIsSheetOpen(false)}>
        {allNames.status === 'loading' && <SkeletonCards count={1} />}
        {allNames.status === 'failed' && <LoadFailure onRetry={allNames.retry} />}
        <Row wrap gap="sm">
          {allNames.data?.map(renderChip)}
        </Row>
      </Sheet>
    </>
  );
}
