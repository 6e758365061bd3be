import type { WeekSummary } from '@cbt/core';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatChartDate } from './chart-labels';
import { FigureCard, type FigureCardProps } from './figure-card';
import { IconButton } from '../../ui/icon-button';
import { Column, layoutStyles, Row } from '../../ui/layout';
import { Divider } from '../../ui/list-group';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE, spacing } from '../../ui/tokens';

interface ChartCardProps extends Omit<FigureCardProps, 'action'> {
  /** The weeks that the chart spans, ending with the current one. */
  weeks: WeekSummary[];
  describeWeek: (week: WeekSummary) => string;
  /** Explains the chart's marks. */
  legend?: string;
}

/** A chart with its text equivalent, which screen readers hear and a button shows. */
export function ChartCard({
  title,
  subtitle,
  weeks,
  describeWeek,
  legend,
  children,
}: ChartCardProps): ReactElement {
  const [isTextShown, setIsTextShown] = useState(false);
  const rows = weeks.map((week) => ({
    dateLabel: formatChartDate(week.startDate),
    description: describeWeek(week),
  }));
  const chartLabel = rows.map((row) => `Week of ${row.dateLabel}: ${row.description}`).join('. ');
  const axisLabels = weeks.length === 1 ? ['Monday', 'Sunday'] : [rows[0]?.dateLabel, 'This week'];

  const toggleButton = (
    <IconButton
      icon={isTextShown ? ChartColumn : List}
      label={`${title}: show as ${isTextShown ? 'a chart' : 'text'}`}
      variant="plain"
      onPress={() => setIsTextShown(!isTextShown)}
      style={styles.toggle}
    />
  );

  return (
    <FigureCard title={title} subtitle={subtitle} action={toggleButton}>
      {isTextShown ? (
        rows.map(({ dateLabel, description }) => (
          <Row key={dateLabel} accessible wrap justify="space-between" style={styles.textRow}>
            <Text variant="caption" color="textSecondary">{`Week of ${dateLabel}`}</Text>
            <Text variant="captionStrong" style={layoutStyles.shrink}>
              {description}
            </Text>
          </Row>
        ))
      ) : (
        <Column accessible role="img" aria-label={`${title}. ${chartLabel}`} gap="sm">
          {children}
          <Row justify="space-between">
            {axisLabels.map((label) => (
              <Text
                key={label}
                variant="footnote"
                color="textSecondary"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {label}
              </Text>
            ))}
          </Row>
          {legend !== undefined && (
            <>
              <Divider />
              <Text variant="footnote" color="textSecondary">
                {legend}
              </Text>
            </>
          )}
        </Column>
      )}
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  toggle: { marginTop: -spacing.sm, marginRight: -spacing.sm },
  textRow: { columnGap: spacing.sm },
});
