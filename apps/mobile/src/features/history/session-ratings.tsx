import { MAX_RATING, PANIC_HELP_ID, type PracticeSession } from '@cbt/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE } from '../../ui/tokens';

interface SessionRatings {
  scaleName: 'Mood' | 'Intensity';
  ratings: { moment: string; value: number }[];
}

/** Panic help rates intensity, and exercises rate mood. Skipped ratings are omitted. */
function getSessionRatings(session: PracticeSession): SessionRatings {
  const isPanicHelp = session.exerciseId === PANIC_HELP_ID;
  const values = isPanicHelp
    ? { before: session.intensityBefore, after: session.intensityAfter }
    : { before: session.moodBefore, after: session.moodAfter };
  return {
    scaleName: isPanicHelp ? 'Intensity' : 'Mood',
    ratings: Object.entries(values).flatMap(([moment, value]) =>
      value === undefined ? [] : { moment, value },
    ),
  };
}

/** Returns "Mood 3 before, 7 after", or `undefined` if the session has no rating. */
export function formatSessionRatings(session: PracticeSession): string | undefined {
  const { scaleName, ratings } = getSessionRatings(session);
  if (ratings.length === 0) return undefined;
  return `${scaleName} ${ratings.map(({ moment, value }) => `${value}\u00a0${moment}`).join(', ')}`;
}

export function RatingFigures({ session }: { session: PracticeSession }): ReactElement | null {
  const { scaleName, ratings } = getSessionRatings(session);
  if (ratings.length === 0) return null;
  return (
    <Row gap="md" align="stretch">
      {ratings.map(({ moment, value }) => (
        <Card key={moment} accessible style={styles.card}>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {`${scaleName} ${moment}`}
          </Text>
          <Row wrap gap="xs" align="baseline">
            <Text variant="figure">{value}</Text>
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {`out of ${MAX_RATING}`}
            </Text>
          </Row>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, justifyContent: 'space-between', gap: 2 } });
