import { formatEmotionName, MAX_INTENSITY, type EmotionRating } from '@cbt/core';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeEmotion } from './emotion-tag';
import { getEmotionTone } from '../../components/emotion-tones';
import { Icon } from '../../ui/icon';
import { Column, layoutStyles, Row } from '../../ui/layout';
import { getToneColors } from '../../ui/palettes';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { radii } from '../../ui/tokens';

/** Draws the newest rating over a lighter bar for the first one. */
function EmotionBar({ emotion }: { emotion: EmotionRating }): ReactElement {
  const colors = useColors();
  const { name, before, after } = emotion;
  const { foreground, background } = getToneColors(getEmotionTone(name));
  const barStyle = [styles.bar, { backgroundColor: colors[foreground] }];
  return (
    <Column accessible role="img" aria-label={describeEmotion(emotion)} gap="xs">
      <Row wrap justify="space-between">
        <Text style={layoutStyles.shrink}>{formatEmotionName(name)}</Text>
        <Row gap="xs">
          {after !== undefined && (
            <>
              <Text color="textSecondary">{before}</Text>
              <Icon icon={ArrowRight} color="textSecondary" size={14} />
            </>
          )}
          <Text variant="bodyStrong">{after ?? before}</Text>
        </Row>
      </Row>
      <View style={[styles.track, { backgroundColor: colors[background] }]}>
        <View style={[barStyle, styles.firstBar, { width: formatPercentage(before) }]} />
        <View style={[barStyle, { width: formatPercentage(after ?? before) }]} />
      </View>
    </Column>
  );
}

function formatPercentage(intensity: number): `${number}%` {
  return `${(100 * intensity) / MAX_INTENSITY}%`;
}

export function EmotionBars({ emotions }: { emotions: EmotionRating[] }): ReactElement {
  return (
    <Column gap="md">
      {emotions.map((emotion, index) => (
        <EmotionBar key={index} emotion={emotion} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill },
  bar: { position: 'absolute', height: 8, borderRadius: radii.pill },
  firstBar: { opacity: 0.3 },
});
