import type { ReactElement } from 'react';

import { FreeAllowance } from './free-allowance';
import { PremiumBenefits } from './premium-benefits';
import { StoreActions } from './store-actions';
import { usePurchases } from './use-purchases';
import { useSubscriptionStatus } from './use-subscription-status';
import { IllustratedIntro } from '../../components/illustrated-intro';
import { openPaywall } from '../../components/navigation';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';

export function SubscriptionScreen(): ReactElement {
  const { kind, title, detail } = useSubscriptionStatus();
  const { runningOperation, checkPurchase } = usePurchases();
  const footers = {
    free: <Button label="See Premium plans" onPress={() => openPaywall({ reason: 'settings' })} />,
    stale: (
      <Button label="Check again" isBusy={runningOperation === 'check'} onPress={checkPurchase} />
    ),
    premium: undefined,
  };
  return (
    <Screen header={<Header title="Your plan" />} footer={footers[kind]}>
      <IllustratedIntro scene="change" title={title} message={detail} />
      {kind === 'premium' ? (
        <Card>
          <PremiumBenefits />
        </Card>
      ) : (
        <FreeAllowance />
      )}
      <StoreActions />
    </Screen>
  );
}
