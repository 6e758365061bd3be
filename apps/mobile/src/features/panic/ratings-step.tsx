import { MAX_RATING } from '@cbt/core';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Leaf from 'lucide-react-native/icons/leaf';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IntensityRatings } from './use-panic-flow';
import { useAnnouncement } from '../../services/use-announcement';
import { Button } from '../../ui/button';
import { FadeIn } from '../../ui/fade-in';
import { IconBadge } from '../../ui/icon-badge';
import { Column } from '../../ui/layout';
import { RatingCard } from '../../ui/rating-card';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useOpenCrisisSheet } from '../crisis/crisis-sheet-provider';

interface RatingsStepProps {
  ratings: IntensityRatings;
  onChange: (ratings: IntensityRatings) => void;
  onRepeat: () => void;
  /** Called when the offer of more help has been laid out, possibly below the visible area. */
  onOfferLayout: () => void;
}

const HIGH_INTENSITY = 7;
const END_LABELS = ['Calm', 'Very intense'] as const;
const OFFER_TEXT = 'That’s still a lot. It can take more than one round, and you can ask for help.';

export function RatingsStep({
  ratings,
  onChange,
  onRepeat,
  onOfferLayout,
}: RatingsStepProps): ReactElement {
  const openCrisisSheet = useOpenCrisisSheet();
  const isStillIntense = (ratings.intensityAfter ?? 0) >= HIGH_INTENSITY;
  useAnnouncement('You stayed with it. Rate the panic, or skip this.');
  useAnnouncement(isStillIntense ? OFFER_TEXT : undefined);
  return (
    // Aligned to the top, so that the offer does not move the slider that is being dragged.
    <Column gap="md" style={styles.step}>
      <Column gap="xs">
        <Text variant="title">You stayed with it</Text>
        <Text color="textSecondary">Rate the panic, or skip this.</Text>
      </Column>
      <RatingCard
        label="When you started"
        value={ratings.intensityBefore}
        maximum={MAX_RATING}
        endLabels={END_LABELS}
        onChange={(intensityBefore) => onChange({ ...ratings, intensityBefore })}
      />
      <RatingCard
        label="Right now"
        value={ratings.intensityAfter}
        maximum={MAX_RATING}
        endLabels={END_LABELS}
        onChange={(intensityAfter) => onChange({ ...ratings, intensityAfter })}
      />
      {isStillIntense ? (
        <FadeIn onLayout={onOfferLayout} style={styles.offer}>
          <Text>{OFFER_TEXT}</Text>
          <Button label="Try another round" icon={RotateCw} variant="tonal" onPress={onRepeat} />
          <Button
            label="Get help from a person"
            icon={HeartHandshake}
            variant="tonal"
            onPress={openCrisisSheet}
          />
        </FadeIn>
      ) : (
        <Column gap="md" align="center" justify="center" style={styles.aftercare}>
          <IconBadge icon={Leaf} />
          <Text color="textSecondary" align="center">
            Panic is tiring. Take the next few minutes slowly, if you can.
          </Text>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, paddingTop: spacing.md },
  offer: { gap: spacing.sm },
  aftercare: { flexGrow: 1, padding: spacing.xl },
});
