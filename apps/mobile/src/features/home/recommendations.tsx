import { recommendExercises, type PracticeSession, type Recommendation } from '@cbt/core';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RecommendationCard, RecommendationSkeleton } from './recommendation-card';
import { useFocusedQuery } from '../../components/use-focused-query';
import { useIsPremium } from '../../components/use-is-premium';
import { useToday } from '../../services/use-clock';
import { loadRecentSessions } from '../../storage/progress';
import { useSettings } from '../../storage/settings';
import { tables } from '../../storage/tables';
import { type StorageQuery } from '../../storage/use-storage-query';
import { CARD_GAP, SCREEN_MARGIN } from '../../ui/tokens';

const SKELETON_COUNT = 3;

/** Returns `undefined` while loading. If the sessions cannot be read, the focus areas suffice. */
function useRecommendations(): Recommendation[] | undefined {
  const today = useToday();
  const isPremium = useIsPremium();
  const { focusAreas } = useSettings();
  const query = useMemo<StorageQuery<PracticeSession[]>>(
    () => ({ tables: [tables.sessions], load: (storage) => loadRecentSessions(storage, today) }),
    [today],
  );
  const { status, data: sessions } = useFocusedQuery(query);
  const isLoading = status === 'loading' && !sessions;
  return useMemo(
    () =>
      isLoading
        ? undefined
        : recommendExercises({ focusAreas, sessions: sessions ?? [], isPremium, today }),
    [isLoading, focusAreas, sessions, isPremium, today],
  );
}

export function Recommendations(): ReactElement {
  const recommendations = useRecommendations();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Recommended exercises"
      scrollEnabled={recommendations !== undefined}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {recommendations?.map((recommendation) => (
        <RecommendationCard key={recommendation.exercise.id} {...recommendation} />
      ))}
      {!recommendations &&
        Array.from({ length: SKELETON_COUNT }, (_, index) => (
          <RecommendationSkeleton key={index} />
        ))}
    </ScrollView>
  );
}

// The bottom padding, cancelled by the margin, keeps the scroller from clipping the cards' shadows.
const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN, marginBottom: -CARD_GAP },
  content: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP },
});
