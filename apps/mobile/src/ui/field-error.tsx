import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { Icon } from './icon';
import { layoutStyles, Row } from './layout';
import { Text } from './text';
import { useAnnouncement } from '../services/use-announcement';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Row gap="sm">
      <Icon icon={CircleAlert} color="danger" size={16} />
      <Text variant="caption" color="danger" style={layoutStyles.fill}>
        {message}
      </Text>
    </Row>
  );
}
