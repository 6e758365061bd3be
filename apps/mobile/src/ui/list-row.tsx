import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Icon } from './icon';
import { Column, layoutStyles, Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { spacing } from './tokens';
import { Touchable } from './touchable';
import { useHaptics } from './use-haptics';

interface RowContentProps {
  title: string;
  subtitle?: string;
  /** The current setting, shown at the end of the row. */
  value?: string;
  icon?: LucideIcon;
  /** Replaces `icon`, for a badge or a picture. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

interface ListRowProps extends RowContentProps {
  onPress: () => void;
  /** `null` hides the chevron, for a row that acts instead of opening a screen. */
  trailingIcon?: LucideIcon | null;
  role?: 'button' | 'link';
  disabled?: boolean;
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

function RowContent({
  title,
  subtitle,
  value,
  icon,
  leading,
  isDestructive,
}: RowContentProps): ReactElement {
  return (
    <>
      {leading ?? (icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'primary'} />)}
      <Column fill>
        <Row wrap justify="space-between" style={styles.titleLine}>
          <Text
            variant={leading ? 'bodyStrong' : 'body'}
            color={isDestructive ? 'danger' : 'text'}
            style={layoutStyles.shrink}
          >
            {title}
          </Text>
          {value !== undefined && (
            <Text variant="caption" color="textSecondary" style={layoutStyles.shrink}>
              {value}
            </Text>
          )}
        </Row>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
    </>
  );
}

export function ListRow({
  onPress,
  trailingIcon = ChevronRight,
  role,
  disabled,
  ...content
}: ListRowProps): ReactElement {
  return (
    <Touchable role={role} disabled={disabled} onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      {trailingIcon && <Icon icon={trailingIcon} color="textSecondary" size={18} />}
    </Touchable>
  );
}

export function SwitchRow({ isOn, onChange, disabled, ...content }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const playCue = useHaptics();

  function handleChange(nextIsOn: boolean): void {
    playCue('selection');
    onChange(nextIsOn);
  }

  return (
    <View style={styles.row}>
      <RowContent {...content} />
      <View>
        <Switch
          accessible
          accessibilityLabel={content.title}
          value={isOn}
          disabled={disabled}
          onValueChange={handleChange}
          trackColor={{ true: colors.primary, false: colors.outline }}
          thumbColor={colors.thumb}
          ios_backgroundColor={colors.outline}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: spacing.md,
  },
  titleLine: { columnGap: spacing.sm },
});
