import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './button';
import { Card } from './card';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { getToneColors, type Tone } from './palettes';
import { Text } from './text';
import { spacing } from './tokens';
import { useAnnouncement } from '../services/use-announcement';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** A `danger` notice is announced to screen readers. */
  tone?: Tone;
  action?: Action;
}

/** An inline card for a state such as offline, outdated or not saved. */
export function Notice({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
}: NoticeProps): ReactElement {
  useAnnouncement(tone === 'danger' ? title : undefined);
  return (
    <Card tone={tone}>
      <Row gap="md" align={action ? 'flex-start' : 'center'}>
        <Icon icon={icon} color={getToneColors(tone).foreground} size={22} />
        <Column fill>
          <Text variant="bodyStrong">{title}</Text>
          {message !== undefined && (
            <Text variant="caption" color="textSecondary">
              {message}
            </Text>
          )}
          {action && <Button variant="surface" size="compact" style={styles.action} {...action} />}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'flex-start', marginTop: spacing.md } });
