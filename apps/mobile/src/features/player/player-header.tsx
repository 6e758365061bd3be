import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactElement } from 'react';

import type { Player } from './use-player';
import { PanicHelpButton } from '../../components/panic-help-button';
import { useUpdateSettings } from '../../components/use-update-settings';
import { useSettings } from '../../storage/settings';
import { Header } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { StepProgress } from '../../ui/step-progress';

interface PlayerHeaderProps {
  player: Player;
  onExit: () => void;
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

export function PlayerHeader({ player, onExit }: PlayerHeaderProps): ReactElement {
  // The summary counts as the last page.
  const pageCount = player.exercise.steps.length + 1;
  const pageNumber = Math.min(player.session.stepIndex + 1, pageCount);
  return (
    <Header exit="close" exitLabel="Exit" onExit={onExit} actions={<ReadAloudButton />}>
      {player.isOnIntroduction ? (
        <Row justify="flex-end">
          <PanicHelpButton />
        </Row>
      ) : (
        <StepProgress filledCount={pageNumber} stepCount={pageCount} />
      )}
    </Header>
  );
}
