import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { StartupScreen } from './startup-screen';
import { useStackOptions } from './use-stack-options';
import { useSettings } from '../../storage/settings';
import { useStorageState } from '../../storage/storage-provider';
import { OverlayHost, OverlayProvider } from '../../ui/overlay-host';
import { ConsentProvider } from '../consent/consent-provider';
import { CrisisSheetProvider } from '../crisis/crisis-sheet-provider';
import { LockGate } from '../lock/lock-gate';
import { RecoveryScreen } from '../recovery/recovery-screen';
import { ReminderProvider } from '../reminders/reminder-provider';

function PrivateStack(): ReactElement {
  const { onboarded } = useSettings();
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={onboarded}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={!onboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}

/** The layout of every route that reads stored records. */
export function PrivateLayout(): ReactElement {
  const { status } = useStorageState();
  if (status === 'opening') return <StartupScreen />;
  if (status === 'failed') {
    return (
      <OverlayProvider>
        <OverlayHost>
          <RecoveryScreen />
        </OverlayHost>
      </OverlayProvider>
    );
  }
  return (
    <LockGate>
      <ReminderProvider>
        <OverlayProvider>
          <ConsentProvider>
            <CrisisSheetProvider>
              <OverlayHost>
                <PrivateStack />
              </OverlayHost>
            </CrisisSheetProvider>
          </ConsentProvider>
        </OverlayProvider>
      </ReminderProvider>
    </LockGate>
  );
}
