import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './layout';
import { useColors } from './theme';
import { radii } from './tokens';

interface StepProgressProps {
  filledCount: number;
  stepCount: number;
  /** The accessible name. */
  label?: string;
}

export function StepProgress({
  filledCount,
  stepCount,
  label = `Step ${filledCount} of ${stepCount}`,
}: StepProgressProps): ReactElement {
  const colors = useColors();
  return (
    <Row accessible role="progressbar" aria-label={label} gap="xs">
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < filledCount ? colors.primary : colors.border },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 5, borderRadius: radii.pill } });
