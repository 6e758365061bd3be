import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { TriggerDescription } from './paywall-trigger';
import { PremiumBenefits } from './premium-benefits';
import { useAnnouncement } from '../../services/use-announcement';
import { Button } from '../../ui/button';
import { Illustration } from '../../ui/illustrations/illustration';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useHaptics } from '../../ui/use-haptics';

const TITLE = 'Premium is yours';
const HERO_HEIGHT_RATIO = 0.54;

export function PaywallSuccess({ successText, nextPath }: TriggerDescription): ReactElement {
  const heroHeight = useWindowDimensions().height * HERO_HEIGHT_RATIO;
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
    <Screen
      hero={<Illustration scene="motivation" style={{ height: heroHeight }} />}
      footer={<Button label="Continue" onPress={leavePaywall} />}
    >
      <Text variant="title">{TITLE}</Text>
      <Text color="textSecondary">{successText}</Text>
      <PremiumBenefits />
    </Screen>
  );
}
