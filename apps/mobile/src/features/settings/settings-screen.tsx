import type { ReactElement } from 'react';

import { DataSettings } from './data-settings';
import { PracticeSettings } from './practice-settings';
import { SupportSettings } from './support-settings';
import { TabHeader } from '../../components/tab-header';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { StoreActions } from '../subscription/store-actions';
import { SubscriptionCard } from '../subscription/subscription-card';

export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<TabHeader title="Settings" />}>
      <SubscriptionCard />
      <PracticeSettings />
      <DataSettings />
      <SupportSettings />
      <StoreActions />
      <Text variant="footnote" color="textSecondary" align="center">
        A self-help app. It’s not emergency care or a substitute for a professional.
      </Text>
    </Screen>
  );
}
