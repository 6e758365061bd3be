import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';

import { IconBadge } from '../../ui/icon-badge';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

export function CrisisSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet
      isOpen
      title="You don’t have to face this alone"
      badge={<IconBadge icon={HeartHandshake} tone="rose" size={52} />}
      onClose={onClose}
    >
      <Text>
        If you might hurt yourself or you’re in danger, call your local emergency number or a crisis
        line now. A person can help in ways this app can’t.
      </Text>
    </Sheet>
  );
}
