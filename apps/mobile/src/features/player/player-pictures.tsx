import type { Exercise } from '@cbt/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ExercisePicture } from '../../components/exercise-picture';
import { layoutStyles, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE, radii } from '../../ui/tokens';

// These are memoised, because their pages render again on each keystroke or timer tick.

interface PictureProps {
  exercise: Exercise;
}

// The window height that the bars and a typical step need.
const RESERVED_HEIGHT = 520;
const MIN_BANNER_HEIGHT = 128;
const MAX_BANNER_HEIGHT = 250;

export const BannerPicture = memo(function BannerPicture({ exercise }: PictureProps): ReactElement {
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const height = Math.max(MIN_BANNER_HEIGHT, Math.min(MAX_BANNER_HEIGHT, freeHeight));
  return <ExercisePicture exercise={exercise} style={{ height, borderRadius: radii.sheet }} />;
});

export const RoundPicture = memo(function RoundPicture({
  exercise,
  size,
}: PictureProps & { size: number }): ReactElement {
  return (
    <ExercisePicture exercise={exercise} style={[styles.round, { width: size, height: size }]} />
  );
});

/** Names the exercise on a page that has no room for a large picture. */
export function ExerciseCaption({ exercise }: PictureProps): ReactElement {
  return (
    <Row gap="md">
      <RoundPicture exercise={exercise} size={40} />
      <Text
        variant="captionStrong"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={layoutStyles.shrink}
      >
        {exercise.title}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ round: { borderRadius: radii.pill } });
