import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState, type ReactElement } from 'react';

import { InterruptionScreen } from '../../components/interruption-screen';
import { useStorageController } from '../../storage/storage-provider';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { showToast } from '../../ui/toast';
import { RestoreScreen } from '../backup/restore-screen';
import { useLockController } from '../lock/lock-provider';

/** Shown when the database does not open. The lock setting is unknown, so each action prompts. */
export function RecoveryScreen(): ReactElement {
  const storageController = useStorageController();
  const { authenticateUser } = useLockController();
  const [isBusy, setIsBusy] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isRestoring, setIsRestoring] = useState(false);

  async function runAuthenticated(action: () => void | Promise<void>): Promise<void> {
    setIsBusy(true);
    if ((await authenticateUser('Confirm it’s you')) !== 'failed') await action();
    else showToast('info', 'We couldn’t confirm it’s you, so nothing has changed.');
    setIsBusy(false);
  }

  async function reopenStorage(): Promise<void> {
    await storageController.open();
    if (storageController.state.getValue().status === 'failed')
      showToast('error', 'It still won’t open. Free up some space or restart your phone.');
  }

  async function replaceStorage(): Promise<void> {
    // The controller's state also covers a failure to open the new file.
    await storageController.archiveAndReopen().catch(() => undefined);
    if (storageController.state.getValue().status === 'failed')
      showToast('error', 'We couldn’t start a new journal. Check your phone’s free space.');
  }

  function confirmReplacement(): void {
    setIsConfirming(false);
    void runAuthenticated(replaceStorage);
  }

  if (isRestoring) return <RestoreScreen onClose={() => setIsRestoring(false)} />;
  return (
    <InterruptionScreen
      scene="backup"
      title="Your journal didn’t open"
      message="Nothing is deleted, whichever of these you choose."
      mainAction={
        <Button
          label="Try again"
          icon={RotateCw}
          isBusy={isBusy}
          onPress={() => void runAuthenticated(reopenStorage)}
        />
      }
    >
      <ListGroup>
        <ListRow
          icon={ArchiveRestore}
          title="Restore a backup"
          disabled={isBusy}
          onPress={() => void runAuthenticated(() => setIsRestoring(true))}
        />
        <ListRow
          icon={Sprout}
          title="Start afresh"
          disabled={isBusy}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <Dialog
        isOpen={isConfirming}
        title="Start with an empty journal?"
        message="The old file is kept on this phone under another name, but what it holds won’t appear in the app."
        confirmLabel="Start a new journal"
        onConfirm={confirmReplacement}
        onCancel={() => setIsConfirming(false)}
      />
    </InterruptionScreen>
  );
}
