import { useServices } from '../../services/services';
import { useStorageController } from '../../storage/storage-provider';
import { showToast } from '../../ui/toast';

/** The result is a toast, because closing the database unmounts every private screen. */
export function useDeleteAll(): () => Promise<void> {
  const { files, reminders } = useServices();
  const storageController = useStorageController();

  return async () => {
    // One step's failure must not stop the others.
    const [databaseResult, ...otherResults] = await Promise.allSettled([
      storageController.deleteAllAndReopen(),
      files.deleteCachedFiles(),
      reminders.cancelReminder(),
    ]);
    if (databaseResult.status === 'rejected') {
      showToast('error', 'Some of your data couldn’t be deleted. Please try again.');
    } else if (otherResults.some(({ status }) => status === 'rejected')) {
      // Both steps run again at each start.
      showToast(
        'error',
        'Your journal is deleted. Restart the app to clear exports and reminders.',
      );
    } else {
      showToast('success', 'All your data is deleted');
    }
  };
}
