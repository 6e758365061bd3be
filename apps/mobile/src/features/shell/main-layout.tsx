import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from './use-stack-options';

/** The layout of every route that follows onboarding. */
export function MainLayout(): ReactElement {
  return <Stack screenOptions={useStackOptions()} />;
}
