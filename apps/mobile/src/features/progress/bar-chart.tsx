import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MUTED_BAR_OPACITY } from '../../components/meter';
import { Column, Row } from '../../ui/layout';
import type { ColorName } from '../../ui/palettes';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { spacing, typography } from '../../ui/tokens';

export interface Bar {
  value: number;
  label: string;
  /** Shown beneath the bar. */
  footnote?: string;
}

const PLOT_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;
const LABEL_HEIGHT = typography.footnote.lineHeight + 2;

// Keeps a lone session, or a tiny change in mood, from filling the whole plot.
const MIN_VALUE_RANGE = 3;

/** Highlights the last bar. Negative bars hang below the others' baseline. Labels never scale. */
export function BarChart({ bars, color }: { bars: Bar[]; color: ColorName }): ReactElement {
  const colors = useColors();
  const values = bars.map(({ value }) => value);
  const maxValue = Math.max(0, ...values);
  const valueRange = maxValue - Math.min(0, ...values);
  const unitHeight = PLOT_HEIGHT / Math.max(valueRange, MIN_VALUE_RANGE);

  return (
    <Row align="stretch" style={styles.chart}>
      {bars.map(({ value, label, footnote }, index) => {
        const isLast = index === bars.length - 1;
        const barStyle = {
          height: MIN_BAR_HEIGHT + Math.abs(value) * unitHeight,
          backgroundColor: colors[color],
          opacity: isLast ? 1 : MUTED_BAR_OPACITY,
        };
        return (
          <Column
            key={index}
            fill
            style={{ paddingTop: (maxValue - Math.max(0, value)) * unitHeight }}
          >
            <Text
              variant={isLast ? 'label' : 'footnote'}
              color={isLast ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1}
              style={styles.label}
            >
              {label}
            </Text>
            <View style={[styles.bar, barStyle]} />
            {footnote !== undefined && (
              <Text
                variant="footnote"
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={1}
                style={styles.footnote}
              >
                {footnote}
              </Text>
            )}
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -spacing.xs },
  label: { height: LABEL_HEIGHT, marginHorizontal: -spacing.xs },
  bar: { marginHorizontal: spacing.xs, borderRadius: spacing.sm },
  footnote: { marginTop: 'auto', paddingTop: spacing.xs },
});
