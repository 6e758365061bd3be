import { canOpenExercise, type Recommendation } from '@cbt/core';
import Lock from 'lucide-react-native/icons/lock';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatExerciseFacts } from '../../components/exercise-card';
import { ExercisePicture } from '../../components/exercise-picture';
import { useOpenExercise } from '../../components/navigation';
import { useIsPremium } from '../../components/use-is-premium';
import { TouchableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Skeleton } from '../../ui/skeleton';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../ui/tokens';

const CARD_WIDTH = 162;
const HELPFUL_LABEL = 'Helps you';

export function RecommendationCard({ exercise, isHelpful }: Recommendation): ReactElement {
  const isLocked = !canOpenExercise(exercise, useIsPremium());
  const openExercise = useOpenExercise();
  const facts = formatExerciseFacts(exercise);
  const states = [isHelpful && HELPFUL_LABEL, isLocked && 'Premium, locked'].filter(Boolean);
  return (
    <TouchableCard
      aria-label={[exercise.title, facts, ...states].join(', ')}
      onPress={() => openExercise(exercise, 'detail')}
      style={styles.card}
    >
      <ExercisePicture exercise={exercise} style={styles.picture} />
      {isHelpful && (
        <View style={styles.tag}>
          <Tag label={HELPFUL_LABEL} icon={TrendingUp} tone="amber" />
        </View>
      )}
      <Column style={styles.caption}>
        <Text variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {exercise.title}
        </Text>
        <Row justify="space-between">
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {facts}
          </Text>
          {isLocked && <Icon icon={Lock} color="textSecondary" size={16} />}
        </Row>
      </Column>
    </TouchableCard>
  );
}

export function RecommendationSkeleton(): ReactElement {
  return <Skeleton width={CARD_WIDTH} height={176} radius={radii.card} />;
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH, padding: 0, gap: 0 },
  picture: { height: 108, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  tag: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'flex-start',
    padding: spacing.sm,
  },
  caption: { gap: 2, padding: spacing.md },
});
