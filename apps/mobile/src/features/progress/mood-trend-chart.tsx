import { checkInMoods, DAYS_PER_WEEK, type MoodPoint } from '@cbt/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { layoutStyles, Row } from '../../ui/layout';
import { useColors } from '../../ui/theme';
import { getMoodColor, MoodFace } from '../check-in/mood-face';

interface MoodTrendChartProps {
  /** Oldest first. */
  points: MoodPoint[];
  dayCount: number;
}

const ROW_HEIGHT = 28;
const PLOT_HEIGHT = ROW_HEIGHT * checkInMoods.length;
const MIN_DOT_RADIUS = 3.5;
const MAX_DOT_RADIUS = 7;

function getY(mood: number): number {
  return PLOT_HEIGHT - (mood - 0.5) * ROW_HEIGHT;
}

/** The line breaks where an average is missing, and across a week or more without a check-in. */
function buildTrendPath(points: MoodPoint[], getX: (dayOffset: number) => number): string {
  const commands = points.map(({ dayOffset, movingAverage }, index) => {
    if (movingAverage === undefined) return '';
    const previous = points[index - 1];
    const isConnected =
      previous?.movingAverage !== undefined && dayOffset - previous.dayOffset <= DAYS_PER_WEEK;
    return `${isConnected ? 'L' : 'M'}${getX(dayOffset)} ${getY(movingAverage)}`;
  });
  return commands.join('');
}

export function MoodTrendChart({ points, dayCount }: MoodTrendChartProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const dayWidth = (width - 2 * MAX_DOT_RADIUS) / (dayCount - 1);
  const dotRadius = Math.max(MIN_DOT_RADIUS, Math.min(MAX_DOT_RADIUS, dayWidth / 3));
  const getX = (dayOffset: number): number => MAX_DOT_RADIUS + dayOffset * dayWidth;

  return (
    <Row gap="sm">
      <View style={styles.axis}>
        {checkInMoods.map((mood) => (
          <MoodFace key={mood} mood={mood} size={22} />
        ))}
      </View>
      <View
        style={layoutStyles.fill}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width="100%" height={PLOT_HEIGHT}>
          {checkInMoods.map((mood) => (
            <Line
              key={mood}
              x2={width}
              y1={getY(mood)}
              y2={getY(mood)}
              stroke={colors.surfaceMuted}
            />
          ))}
          {points.map(({ dayOffset, mood }) => (
            <Circle
              key={dayOffset}
              cx={getX(dayOffset)}
              cy={getY(mood)}
              r={dotRadius}
              fill={getMoodColor(mood)}
            />
          ))}
          <Path
            d={buildTrendPath(points, getX)}
            fill="none"
            stroke={colors.primary}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  axis: { height: PLOT_HEIGHT, flexDirection: 'column-reverse', justifyContent: 'space-around' },
});
