import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './card';
import { Column, layoutStyles, Row } from './layout';
import { Slider, type SliderProps } from './slider';
import { Text } from './text';
import { spacing } from './tokens';

interface RatingCardProps extends SliderProps {
  caption?: string;
  /** What the lowest and the highest value mean. */
  endLabels?: readonly [string, string];
}

export function RatingCard({ caption, endLabels, ...sliderProps }: RatingCardProps): ReactElement {
  const { label, value } = sliderProps;
  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between" style={styles.header}>
        <Column style={layoutStyles.shrink}>
          <Text variant="bodyStrong">{label}</Text>
          {caption !== undefined && (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          )}
        </Column>
        {value === undefined ? (
          <Text variant="caption" color="textSecondary">
            Not rated
          </Text>
        ) : (
          <Text variant="figure">{value}</Text>
        )}
      </Row>
      <Slider {...sliderProps} />
      {endLabels && (
        <Row gap="md" align="flex-start" justify="space-between" style={styles.endLabels}>
          <Text variant="caption" color="textSecondary" style={layoutStyles.shrink}>
            {endLabels[0]}
          </Text>
          <Text variant="caption" color="textSecondary" align="right" style={layoutStyles.fill}>
            {endLabels[1]}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 18, paddingTop: 14, paddingBottom: spacing.xs },
  header: { minHeight: 32, columnGap: spacing.sm },
  endLabels: { paddingBottom: spacing.md },
});
