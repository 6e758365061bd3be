import { formatCount } from '@cbt/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { useSubscriptionStatus } from './use-subscription-status';
import { PictureCard, thumbnailStyle } from '../../components/picture-card';
import { useAiQuota } from '../../components/use-ai-quota';
import { Icon } from '../../ui/icon';
import { Illustration } from '../../ui/illustrations/illustration';

export function SubscriptionCard(): ReactElement {
  const { kind, title, detail } = useSubscriptionStatus();
  const { remainingCount = 0 } = useAiQuota('message');
  const allowance = `${formatCount(remainingCount, 'AI message')} left today`;
  return (
    <PictureCard
      picture={<Illustration scene="change" style={thumbnailStyle} />}
      title={title}
      subtitle={kind === 'free' ? allowance : detail}
      trailing={<Icon icon={ChevronRight} color="textSecondary" size={18} />}
      onPress={() => router.navigate('/subscription')}
    />
  );
}
