import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PaywallOffer } from './paywall-offer';
import { PaywallSuccess } from './paywall-success';
import { describeTrigger, type PaywallParameters } from './paywall-trigger';
import { useIsPremium } from '../../components/use-is-premium';

export function PaywallScreen(): ReactElement {
  const trigger = describeTrigger(useLocalSearchParams<PaywallParameters>());
  const isPremium = useIsPremium();
  if (isPremium) return <PaywallSuccess {...trigger} />;
  return <PaywallOffer reasonText={trigger.reasonText} />;
}
