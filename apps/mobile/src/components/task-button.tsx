import type { ReactElement } from 'react';

import { Meter } from './meter';
import { useAnnouncement } from '../services/use-announcement';
import { Button } from '../ui/button';
import { Column, layoutStyles, Row } from '../ui/layout';
import type { Action } from '../ui/notice';
import { Text } from '../ui/text';
import { BUTTON_HEIGHT } from '../ui/tokens';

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
      style={{ minHeight: BUTTON_HEIGHT }}
    >
      <Row gap="sm" justify="space-between">
        <Text variant="button" style={layoutStyles.shrink}>
          {progressLabel}
        </Text>
        <Text variant="button" color="primary">{`${progressPercent}%`}</Text>
      </Row>
      <Meter ratio={progressPercent / 100} color="primary" />
    </Column>
  );
}
