import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { ThoughtCard } from './thought-card';
import { useAnnouncement } from '../../services/use-announcement';
import { Icon } from '../../ui/icon';
import { layoutStyles, Row } from '../../ui/layout';
import { SkeletonCards } from '../../ui/skeleton';
import { Text } from '../../ui/text';

const STATUS_TEXT = 'Reading your entry';

export function PendingAnalysis({ thought }: { thought: string }): ReactElement {
  useAnnouncement(STATUS_TEXT);
  return (
    <>
      <ThoughtCard thought={thought}>
        <Row gap="sm">
          <Icon icon={Sparkles} color="primary" />
          <Text variant="bodyStrong" color="primary" style={layoutStyles.fill}>
            {STATUS_TEXT}
          </Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          This can take up to half a minute. You can leave this screen, and it will carry on.
        </Text>
      </ThoughtCard>
      <SkeletonCards />
    </>
  );
}
