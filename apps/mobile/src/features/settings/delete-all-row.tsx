import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { DeleteAllSheet } from './delete-all-sheet';
import { ListRow } from '../../ui/list-row';

export function DeleteAllRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Trash}
        title="Delete all data"
        isDestructive
        trailingIcon={null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DeleteAllSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
