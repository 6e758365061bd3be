import type { ReactElement } from 'react';

import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

interface UnsavedEditsSheetProps {
  isOpen: boolean;
  onSave: () => void;
  onKeep: () => void;
  onDiscard: () => void;
  onClose: () => void;
}

export function UnsavedEditsSheet({
  isOpen,
  onSave,
  onKeep,
  onDiscard,
  onClose,
}: UnsavedEditsSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title="Save your edits?" onClose={onClose}>
      <Text color="textSecondary">Your entry stays as it was until you save them.</Text>
      <Column gap="sm">
        <Button label="Save edits" onPress={onSave} />
        <Button label="Keep them for later" variant="tonal" onPress={onKeep} />
        <Button label="Discard edits" variant="danger" onPress={onDiscard} />
      </Column>
    </Sheet>
  );
}
