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
      message="It will be removed from this phone, along with any analysis. This can’t be undone."
      confirmLabel="Delete"
      cancelLabel="Keep it"
      {...props}
    />
  );
}
