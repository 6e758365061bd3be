import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from './use-stack-options';
import { EntitlementProvider } from '../subscription/entitlement-provider';

/** The layout of every route that follows onboarding. No request is made before it mounts. */
export function MainLayout(): ReactElement {
  return (
    <EntitlementProvider>
      <Stack screenOptions={useStackOptions()} />
    </EntitlementProvider>
  );
}
