import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';

import { useLockController } from './lock-provider';
import { useUpdateSettings } from '../../components/use-update-settings';
import type { BiometricAvailability } from '../../services/device';
import { useServices } from '../../services/services';
import { useForegroundQuery } from '../../services/use-foreground-query';
import { useSettings } from '../../storage/settings';
import { SwitchRow } from '../../ui/list-row';
import { showToast } from '../../ui/toast';

function describeAvailability(
  availability: BiometricAvailability,
  isOn: boolean,
): string | undefined {
  if (availability === 'available') return undefined;
  if (isOn) return 'No face or fingerprint is set up, so the lock relies on your phone’s passcode.';
  if (availability === 'no-hardware') return 'Face or fingerprint unlock isn’t available here.';
  return 'Set up face or fingerprint unlock in your phone’s settings first.';
}

export function AppLockRow(): ReactElement {
  const { authenticator } = useServices();
  const { authenticateUser } = useLockController();
  const { appLock } = useSettings();
  const updateSettings = useUpdateSettings();
  const [availability = 'available'] = useForegroundQuery(authenticator.getAvailability);

  async function changeLock(isOn: boolean): Promise<void> {
    const result = await authenticateUser(isOn ? 'Turn on app lock' : 'Turn off app lock');
    const isConfirmed = isOn ? result === 'success' : result !== 'failed';
    if (isConfirmed) await updateSettings({ appLock: isOn });
    else showToast('info', 'We couldn’t confirm it’s you, so nothing has changed.');
  }

  return (
    <SwitchRow
      icon={ScanFace}
      title="App lock"
      subtitle={describeAvailability(availability, appLock)}
      isOn={appLock}
      disabled={!appLock && availability !== 'available'}
      onChange={(isOn) => void changeLock(isOn)}
    />
  );
}
