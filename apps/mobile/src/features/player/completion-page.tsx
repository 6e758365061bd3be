import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PageHeading } from './page-heading';
import { ProgressRing } from './progress-ring';
import type { Player } from './use-player';
import { usePlayerExit } from './use-player-exit';
import { categoryTones } from '../../components/category-tones';
import { DoubleTapGuard } from '../../components/double-tap-guard';
import { Button } from '../../ui/button';
import { FadeIn } from '../../ui/fade-in';
import { IconBadge } from '../../ui/icon-badge';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useHaptics } from '../../ui/use-haptics';
import { CrisisBanner } from '../crisis/crisis-banner';
import { RatingFigures } from '../history/session-ratings';

const RING_HEIGHT_RATIO = 0.28;
const BADGE_SIZE = 52;

function getClosingMessage({ session: { moodBefore, moodAfter }, hasCrisisRisk }: Player): string {
  if (hasCrisisRisk) return 'What you wrote sounds hard to carry alone.';
  if (moodBefore !== undefined && moodAfter !== undefined && moodAfter <= moodBefore)
    return 'Practice doesn’t always lift your mood, and that doesn’t mean you did it wrong.';
  return 'There’s no hurry to get to the next thing.';
}

export function CompletionPage({ player }: { player: Player }): ReactElement {
  const { exercise, session } = player;
  const { requestExit } = usePlayerExit(player.autosaver);
  const ringSize = useWindowDimensions().height * RING_HEIGHT_RATIO;
  const playCue = useHaptics();
  useEffect(() => playCue('success'), [playCue]);

  return (
    <Screen
      footer={
        <>
          {player.hasCrisisRisk && <CrisisBanner />}
          <Button label="Done" onPress={requestExit} />
          <DoubleTapGuard />
        </>
      }
    >
      <FadeIn style={styles.page}>
        <Column align="center">
          <ProgressRing exercise={exercise} size={ringSize} progress={1} />
          <View style={styles.badge}>
            <IconBadge icon={Check} tone={categoryTones[exercise.category]} size={BADGE_SIZE} />
          </View>
        </Column>
        <Column gap="sm">
          <PageHeading align="center">You made time for this</PageHeading>
          <Text variant="lead" color="textSecondary" align="center">
            {`Your session is saved. ${getClosingMessage(player)}`}
          </Text>
        </Column>
        <RatingFigures session={session} />
      </FadeIn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, paddingTop: spacing.md },
  badge: { marginTop: -BADGE_SIZE / 2 - spacing.xs },
});
