import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/interactions';

const PROGRESS_LABEL = /^(Making your backup|Checking your backup|Restoring)$/;

/** Encryption runs outside the fake timers, so no fixed duration covers it. */
export async function waitForTask() {
  while (screen.queryByText(PROGRESS_LABEL)) await advanceTime(1);
}
