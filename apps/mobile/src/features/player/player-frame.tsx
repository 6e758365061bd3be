import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { Player } from './use-player';
import { usePlayerExit } from './use-player-exit';
import { SaveFailureNotice } from '../../components/save-failure';
import { useUpdateSettings } from '../../components/use-update-settings';
import { useSettings } from '../../storage/settings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { FadeIn } from '../../ui/fade-in';
import { Header } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { layoutStyles, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { StepProgress } from '../../ui/step-progress';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useBackButton } from '../../ui/use-back-button';
import { RestartButton } from '../exercises/restart-button';

interface PlayerFrameProps {
  player: Player;
  nextLabel?: string;
  onNext?: () => void;
  isNextDisabled?: boolean;
  /** Shown between Back and Next. */
  control?: ReactNode;
  children: ReactNode;
}

function ReadAloudButton(): ReactElement {
  const { readAloud } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <IconButton
      role="switch"
      aria-checked={readAloud}
      label="Read aloud"
      icon={readAloud ? Volume2 : VolumeOff}
      variant={readAloud ? 'tonal' : 'muted'}
      haptic="selection"
      onPress={() => void updateSettings({ readAloud: !readAloud })}
    />
  );
}

/** What every page of the player shares: the progress, the controls and the save state. */
export function PlayerFrame({
  player,
  nextLabel = 'Next',
  onNext = player.showNextPage,
  isNextDisabled,
  control,
  children,
}: PlayerFrameProps): ReactElement {
  const { exercise, session, autosaver, isOnIntroduction, hasSaveFailed } = player;
  const { isConfirming, requestExit, confirmExit, cancelExit } = usePlayerExit(autosaver);
  const pageCount = exercise.steps.length + 1;
  useBackButton(isOnIntroduction ? requestExit : player.showPreviousPage);

  // The failure notice is at the top, which a long page has scrolled out of view.
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    if (hasSaveFailed) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [hasSaveFailed]);

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <Header exit="close" exitLabel="Exit" onExit={requestExit} actions={<ReadAloudButton />}>
          {!isOnIntroduction && (
            <StepProgress
              filledCount={Math.min(session.stepIndex + 1, pageCount)}
              stepCount={pageCount}
            />
          )}
        </Header>
      }
      footer={
        <Row gap="sm">
          {!isOnIntroduction && (
            <Button label="Back" variant="tonal" onPress={player.showPreviousPage} />
          )}
          {control}
          <Button
            label={nextLabel}
            disabled={isNextDisabled}
            onPress={onNext}
            style={layoutStyles.fill}
          />
        </Row>
      }
    >
      {hasSaveFailed && <SaveFailureNotice onRetry={() => void autosaver.flush()} />}
      {player.isOnResumedPage && (
        <Card tone="primary" style={styles.resumeNotice}>
          <Text variant="caption" style={layoutStyles.shrink}>
            You left off here
          </Text>
          <RestartButton session={session} onRestart={player.resetSession} />
        </Card>
      )}
      <FadeIn style={styles.page}>{children}</FadeIn>
      <Dialog
        isOpen={isConfirming}
        isDestructive
        title="Leave without saving?"
        message="Your latest changes couldn’t be saved. If you stay, we’ll keep trying."
        confirmLabel="Leave anyway"
        cancelLabel="Stay"
        onConfirm={confirmExit}
        onCancel={cancelExit}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.xs },
  resumeNotice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 0,
    paddingVertical: 2,
    paddingRight: spacing.xs,
  },
});
