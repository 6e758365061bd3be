import type { ReactElement } from 'react';

import { StepInstruction } from './step-instruction';
import type { StepPageProps } from './step-page-props';
import { PlayerFrame } from '../player-frame';
import { BannerPicture } from '../player-pictures';
import { getSpokenInstruction, useReadAloud } from '../use-read-aloud';

export function TextStepPage({ player, step }: StepPageProps<'text'>): ReactElement {
  useReadAloud(getSpokenInstruction(step));
  return (
    <PlayerFrame player={player}>
      <BannerPicture exercise={player.exercise} />
      <StepInstruction player={player} step={step} />
    </PlayerFrame>
  );
}
