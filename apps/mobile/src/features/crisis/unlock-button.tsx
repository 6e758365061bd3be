import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';

import { Button } from '../../ui/button';
import { useLockController } from '../lock/lock-provider';

/** Unlocks the app without leaving Panic help. The system prompt reports its own failure. */
export function UnlockButton(): ReactElement {
  const { authenticateUser } = useLockController();
  return (
    <Button
      label="Unlock contacts and plan"
      icon={LockOpen}
      variant="tonal"
      onPress={() => void authenticateUser('Show your contacts and safety plan')}
    />
  );
}
