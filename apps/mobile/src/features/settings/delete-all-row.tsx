import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useDeleteAll } from './use-delete-all';
import { Dialog } from '../../ui/dialog';
import { ListRow } from '../../ui/list-row';

const CONFIRMATION_MESSAGE = [
  'Your journal, conversations, practice, safety plan and settings will be removed from this phone. This can’t be undone.',
  'If you have a subscription, it continues until you cancel it in your store, and you can restore it.',
].join('\n\n');

export function DeleteAllRow(): ReactElement {
  const deleteAll = useDeleteAll();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    void deleteAll();
  }

  return (
    <>
      <ListRow
        icon={Trash}
        title="Delete all data"
        isDestructive
        trailingIcon={null}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isOpen={isConfirming}
        title="Delete all your data?"
        message={CONFIRMATION_MESSAGE}
        confirmLabel="Delete everything"
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
