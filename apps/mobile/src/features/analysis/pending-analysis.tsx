import type { Analysis } from '@cbt/core';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { ThoughtCard } from './thought-card';
import { AiStandingLabel } from '../../components/ai-notices';
import { useAnnouncement } from '../../services/use-announcement';
import { Header } from '../../ui/header';
import { Icon } from '../../ui/icon';
import { layoutStyles, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { SkeletonCards } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { CrisisBanner } from '../crisis/crisis-banner';

const STATUS_TEXT = 'Reading your entry';

export function PendingAnalysis({ attempt }: { attempt: Analysis }): ReactElement {
  useAnnouncement(STATUS_TEXT);
  return (
    <Screen header={<Header title="Analysis" />}>
      <AiStandingLabel />
      {attempt.crisis && <CrisisBanner />}
      <ThoughtCard analysis={attempt}>
        <Row gap="sm">
          <Icon icon={Sparkles} color="primary" />
          <Text variant="bodyStrong" color="primary" style={layoutStyles.fill}>
            {STATUS_TEXT}
          </Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          This can take half a minute. It carries on if you leave this screen.
        </Text>
      </ThoughtCard>
      <SkeletonCards />
    </Screen>
  );
}
