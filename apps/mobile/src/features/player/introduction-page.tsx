import { formatCount } from '@cbt/core';
import type { ReactElement } from 'react';

import { MoodRating } from './mood-rating';
import { PageHeading } from './page-heading';
import { PlayerFrame } from './player-frame';
import { BannerPicture } from './player-pictures';
import type { Player } from './use-player';
import { useReadAloud } from './use-read-aloud';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

export function IntroductionPage({ player }: { player: Player }): ReactElement {
  const { exercise, session } = player;
  useReadAloud('Rate your mood if you like, then tap Begin.');
  return (
    <PlayerFrame player={player} nextLabel="Begin">
      <BannerPicture exercise={exercise} />
      <Column gap="sm">
        <PageHeading>{exercise.title}</PageHeading>
        <Text variant="lead" color="textSecondary">
          {`About ${formatCount(exercise.minutes, 'minute')}. Skip any step, or stop and come back later.`}
        </Text>
      </Column>
      <MoodRating
        label="How’s your mood?"
        value={session.moodBefore}
        onChange={(moodBefore) => player.updateSession({ moodBefore })}
      />
    </PlayerFrame>
  );
}
