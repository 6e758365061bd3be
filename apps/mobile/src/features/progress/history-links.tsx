import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Smile from 'lucide-react-native/icons/smile';
import type { ReactElement } from 'react';

import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';

export function HistoryLinks(): ReactElement {
  return (
    <ListGroup title="Look back">
      <ListRow icon={History} title="All sessions" onPress={() => router.navigate('/history')} />
      <ListRow icon={Smile} title="All check-ins" onPress={() => router.navigate('/check-ins')} />
    </ListGroup>
  );
}
