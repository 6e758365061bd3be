import type { ReactElement } from 'react';

import { Dialog } from '../../ui/dialog';

interface DeleteEntryDialogProps {
  isOpen: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteEntryDialog(props: DeleteEntryDialogProps): ReactElement {
  return (
    <Dialog
      isDestructive
      title="Delete this entry?"
      message="Any analysis goes too. This can’t be undone."
      confirmLabel="Delete"
      cancelLabel="Keep it"
      {...props}
    />
  );
}
