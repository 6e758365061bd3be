import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../services/use-announcement';
import { Button } from '../ui/button';
import { Column, layoutStyles, Row } from '../ui/layout';
import type { Action } from '../ui/notice';
import { Text } from '../ui/text';
import { useColors } from '../ui/theme';
import { BUTTON_HEIGHT, radii } from '../ui/tokens';

interface TaskButtonProps extends Action {
  progressLabel: string;
  progressPercent: number | undefined;
  disabled?: boolean;
}

/** A button that becomes a progress bar while its task runs. */
export function TaskButton({
  progressLabel,
  progressPercent,
  ...buttonProps
}: TaskButtonProps): ReactElement {
  const colors = useColors();
  useAnnouncement(progressPercent === undefined ? undefined : progressLabel);
  if (progressPercent === undefined) return <Button {...buttonProps} />;
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={progressLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progressPercent}
      gap="sm"
      justify="center"
      style={styles.container}
    >
      <Row gap="sm" justify="space-between">
        <Text variant="button" style={layoutStyles.shrink}>
          {progressLabel}
        </Text>
        <Text variant="button" color="primary">{`${progressPercent}%`}</Text>
      </Row>
      <View style={[styles.bar, { backgroundColor: colors.border }]}>
        <View
          style={[styles.bar, { backgroundColor: colors.primary, width: `${progressPercent}%` }]}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: BUTTON_HEIGHT },
  bar: { height: 10, borderRadius: radii.pill },
});
