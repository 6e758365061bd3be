import type { PlanId } from '@cbt/core';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { IncompletePurchaseNotice } from './incomplete-purchase-notice';
import { PlanPicker } from './plan-picker';
import { PremiumBenefits } from './premium-benefits';
import { RenewalTerms } from './renewal-terms';
import { usePlans } from './use-plans';
import { usePurchases } from './use-purchases';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Illustration } from '../../ui/illustrations/illustration';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

// Below this window height at 100% text, the plans precede the benefits so that they are in view.
const COMPACT_HEIGHT = 740;

export function PaywallOffer({ reasonText }: { reasonText: string | undefined }): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < COMPACT_HEIGHT;
  const heroHeight = height * (isCompact ? 0.22 : 0.28);
  const plansQuery = usePlans();
  const { runningOperation, incompleteOutcome, buyPlan, restorePurchases, checkPurchase } =
    usePurchases();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('yearly');
  const plan = plansQuery.plans.find(({ id }) => id === selectedPlanId) ?? plansQuery.plans[0];
  const planId = plan?.id ?? selectedPlanId;
  const isBusy = runningOperation !== undefined;

  const restoreButton = (
    <Button
      label="Restore"
      variant="surface"
      size="compact"
      isBusy={runningOperation === 'restore'}
      disabled={isBusy}
      onPress={restorePurchases}
    />
  );
  const mainButton = incompleteOutcome ? (
    <Button label="Check again" isBusy={isBusy} onPress={checkPurchase} />
  ) : (
    <Button
      label={plan ? `Buy ${plan.id} for ${plan.displayPrice}` : 'Buy Premium'}
      isBusy={runningOperation === 'buy'}
      disabled={isBusy || !plan}
      onPress={() => buyPlan(planId)}
    />
  );

  return (
    <Screen
      header={<Header exit="close" isOverPicture actions={restoreButton} />}
      hero={<Illustration scene="change" style={{ height: heroHeight }} />}
      footer={
        <>
          {mainButton}
          <RenewalTerms planId={planId} />
        </>
      }
    >
      <Text variant={isCompact ? 'heading' : 'title'}>Go further with Premium</Text>
      {incompleteOutcome && <IncompletePurchaseNotice outcome={incompleteOutcome} />}
      {!incompleteOutcome && reasonText && <Text color="textSecondary">{reasonText}</Text>}
      {!isCompact && <PremiumBenefits />}
      {!incompleteOutcome && (
        <PlanPicker
          query={plansQuery}
          value={planId}
          disabled={isBusy}
          onChange={setSelectedPlanId}
        />
      )}
      {isCompact && <PremiumBenefits />}
      <Text variant="footnote" color="textSecondary" align="center">
        Panic help and your journal are always free.
      </Text>
    </Screen>
  );
}
