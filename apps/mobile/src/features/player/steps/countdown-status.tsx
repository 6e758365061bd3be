import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../ui/icon';
import { layoutStyles, Row } from '../../../ui/layout';
import { Tag } from '../../../ui/tag';
import { Text } from '../../../ui/text';
import { typography } from '../../../ui/tokens';
import type { Countdown } from '../use-countdown';

/** Returns "1:05". */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function CountdownStatus({ countdown }: { countdown: Countdown }): ReactElement {
  if (countdown.isComplete) {
    return (
      <Row gap="sm" style={styles.status}>
        <Icon icon={CircleCheck} color="primary" size={24} />
        <Text variant="button" color="primary" style={layoutStyles.shrink}>
          Ready when you are
        </Text>
      </Row>
    );
  }
  return (
    <Row accessible role="timer" gap="md" style={styles.status}>
      <Text variant="figureLarge" style={styles.time}>
        {formatDuration(countdown.remainingSeconds)}
      </Text>
      {countdown.isPaused && <Tag label="Paused" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: typography.figureLarge.lineHeight },
  time: { fontVariant: ['tabular-nums'] },
});
