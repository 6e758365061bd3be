import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { PlayerHeader } from './player-header';
import { ResumeNotice } from './resume-notice';
import type { Player } from './use-player';
import { usePlayerExit } from './use-player-exit';
import { DoubleTapGuard } from '../../components/double-tap-guard';
import { SaveFailureNotice } from '../../components/save-failure';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { FadeIn } from '../../ui/fade-in';
import { layoutStyles, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE, spacing } from '../../ui/tokens';
import { useBackButton } from '../../ui/use-back-button';
import { CrisisBanner } from '../crisis/crisis-banner';

interface PlayerFrameProps {
  player: Player;
  nextLabel?: string;
  onNext?: () => void;
  /** Disables Next and says why, since the field's own error may be out of view. */
  isTextOverLimit?: boolean;
  /** Shown between Back and Next. */
  control?: ReactNode;
  children: ReactNode;
}

/** What every page of the player shares: the progress, the controls and the save state. */
export function PlayerFrame({
  player,
  nextLabel = 'Next',
  onNext = player.showNextPage,
  isTextOverLimit,
  control,
  children,
}: PlayerFrameProps): ReactElement {
  const { autosaver, isOnIntroduction, hasSaveFailed, showPreviousPage } = player;
  const { isConfirming, requestExit, confirmExit, cancelExit } = usePlayerExit(autosaver);
  useBackButton(isOnIntroduction ? requestExit : showPreviousPage);

  // The failure notice is at the top, which a long page has scrolled out of view.
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    if (hasSaveFailed) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [hasSaveFailed]);

  const footer = (
    <>
      {isTextOverLimit && (
        <Text
          variant="label"
          color="danger"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          Your text is over the limit
        </Text>
      )}
      <Row gap="sm">
        {!isOnIntroduction && <Button label="Back" variant="tonal" onPress={showPreviousPage} />}
        {control}
        <Button
          label={nextLabel}
          disabled={isTextOverLimit}
          onPress={onNext}
          style={layoutStyles.fill}
        />
      </Row>
      <DoubleTapGuard />
    </>
  );

  return (
    <Screen
      scrollRef={scrollRef}
      header={<PlayerHeader player={player} onExit={requestExit} />}
      footer={footer}
    >
      {hasSaveFailed && <SaveFailureNotice onRetry={() => void autosaver.flush()} />}
      {player.hasCrisisRisk && <CrisisBanner />}
      {player.isOnResumedPage && <ResumeNotice player={player} />}
      <FadeIn style={styles.page}>{children}</FadeIn>
      <Dialog
        isOpen={isConfirming}
        isDestructive
        title="Leave without saving?"
        message="Your latest changes will be lost."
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
});
