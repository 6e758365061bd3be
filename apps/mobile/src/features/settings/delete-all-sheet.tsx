import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useDeleteAll } from './use-delete-all';
import { Button } from '../../ui/button';
import { IconBadge } from '../../ui/icon-badge';
import { ListGroup } from '../../ui/list-group';
import { SwitchRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

/** The switch enables the button, so a double tap on the row that opens this deletes nothing. */
export function DeleteAllSheet({ onClose }: { onClose: () => void }): ReactElement {
  const deleteAll = useDeleteAll();
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  function confirmDeletion(): void {
    onClose();
    void deleteAll();
  }

  return (
    <Sheet
      isOpen
      title="Delete all your data?"
      badge={<IconBadge icon={Trash} tone="danger" size={52} />}
      onClose={onClose}
    >
      <Text>
        Your journal, conversations, practice, safety plan and settings will be removed from this
        phone.
      </Text>
      <Text variant="caption" color="textSecondary">
        If you have a subscription, it continues until you cancel it in your store, and you can
        restore it.
      </Text>
      <ListGroup>
        <SwitchRow
          title="I know this can’t be undone"
          isOn={isAcknowledged}
          onChange={setIsAcknowledged}
        />
      </ListGroup>
      <Button
        label="Delete everything"
        variant="danger"
        disabled={!isAcknowledged}
        onPress={confirmDeletion}
      />
    </Sheet>
  );
}
