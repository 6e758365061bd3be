import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Info from 'lucide-react-native/icons/info';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { useOpenCrisisSheet } from '../crisis/crisis-sheet-provider';

export function SupportSettings(): ReactElement {
  const openCrisisSheet = useOpenCrisisSheet();
  return (
    <ListGroup title="Support">
      <ListRow
        icon={ShieldCheck}
        title="Safety plan and contacts"
        onPress={() => router.navigate('/safety-plan')}
      />
      <ListRow icon={HeartHandshake} title="Crisis resources" onPress={openCrisisSheet} />
      <ListRow icon={Info} title="Disclaimer" onPress={() => router.navigate('/disclaimer')} />
      <ListRow icon={LockKeyhole} title="Privacy" onPress={() => router.navigate('/privacy')} />
      <ListRow icon={FileText} title="Terms of use" onPress={() => router.navigate('/terms')} />
    </ListGroup>
  );
}
