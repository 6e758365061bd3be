import type { ProgrammeDay, ProgrammeStatus } from '@cbt/core';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { formatCompletedDays, ProgrammeProgressBar } from './programme-progress-bar';
import { TakeawayCard } from './takeaway-card';
import { DoubleTapGuard } from '../../components/double-tap-guard';
import { useAnnouncement } from '../../services/use-announcement';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useHaptics } from '../../ui/use-haptics';
import { openHome } from '../shell/open-home';

interface DayCompletionProps {
  status: ProgrammeStatus;
  day: ProgrammeDay;
}

export function DayCompletion({ status, day }: DayCompletionProps): ReactElement {
  const { programme, nextDay } = status;
  const title = nextDay ? 'That’s enough for today' : 'You saw it through';
  const message = nextDay
    ? `Next, whenever you’re ready:\n${nextDay.title}`
    : 'The lessons stay here for whenever you want them.';

  // The day can complete while the exercise player still covers this screen.
  const isFocused = useIsFocused();
  const playCue = useHaptics();
  useAnnouncement(isFocused ? title : undefined);
  useEffect(() => {
    if (isFocused) playCue('success');
  }, [isFocused, playCue]);

  return (
    <Screen
      header={<Header title={programme.title} />}
      footer={
        <>
          <Button label="Back to Home" onPress={openHome} />
          <DoubleTapGuard />
        </>
      }
    >
      <EmptyState scene={programme.focusArea} title={title} message={message} />
      <Card>
        <Text aria-hidden variant="bodyStrong">
          {formatCompletedDays(status)}
        </Text>
        <ProgrammeProgressBar status={status} />
      </Card>
      <TakeawayCard focusArea={programme.focusArea} takeaway={day.takeaway} />
    </Screen>
  );
}
