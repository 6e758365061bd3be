import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';

import type { TriggerDescription } from './paywall-trigger';
import { PremiumBenefits } from './premium-benefits';
import { useAnnouncement } from '../../services/use-announcement';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { useHaptics } from '../../ui/use-haptics';

const TITLE = 'Premium is yours';

export function PaywallSuccess({ successText, nextPath }: TriggerDescription): ReactElement {
  const playCue = useHaptics();
  const hasContinued = useRef(false);
  useAnnouncement(TITLE);
  useEffect(() => playCue('success'), [playCue]);

  function leavePaywall(): void {
    if (hasContinued.current) return;
    hasContinued.current = true;
    if (nextPath) router.replace(nextPath);
    else navigateBack();
  }

  return (
    <Screen footer={<Button label="Continue" onPress={leavePaywall} />}>
      <EmptyState scene="motivation" title={TITLE} message={successText} />
      <Card>
        <PremiumBenefits />
      </Card>
    </Screen>
  );
}
