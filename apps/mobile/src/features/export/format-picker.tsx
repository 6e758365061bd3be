import type { ExportFormat } from '@cbt/core';
import type { LucideIcon } from 'lucide-react-native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Hash from 'lucide-react-native/icons/hash';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TouchableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { GroupTitle } from '../../ui/list-group';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { COMPACT_FONT_SCALE, spacing } from '../../ui/tokens';

interface FormatPickerProps {
  value: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

const formatOptions: { format: ExportFormat; title: string; hint: string; icon: LucideIcon }[] = [
  { format: 'pdf', title: 'PDF', hint: 'For a therapist', icon: FileText },
  { format: 'text', title: 'Text', hint: 'Opens anywhere', icon: TextAlignStart },
  { format: 'markdown', title: 'Markdown', hint: 'For notes apps', icon: Hash },
  { format: 'csv', title: 'CSV', hint: 'A spreadsheet', icon: FileSpreadsheet },
];

export function FormatPicker({ value, onChange }: FormatPickerProps): ReactElement {
  const colors = useColors();
  return (
    <Column gap="sm">
      <GroupTitle>Format</GroupTitle>
      <Row wrap role="radiogroup" aria-label="Format" gap="sm" align="stretch">
        {formatOptions.map(({ format, title, hint, icon }) => {
          const isSelected = format === value;
          return (
            <TouchableCard
              key={format}
              role="radio"
              aria-checked={isSelected}
              haptic="selection"
              tone={isSelected ? 'primary' : undefined}
              style={[styles.option, { borderColor: isSelected ? colors.primary : colors.surface }]}
              onPress={() => onChange(format)}
            >
              <Row wrap gap="sm">
                <Icon icon={icon} color="primary" size={18} />
                <Text variant="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                  {title}
                </Text>
              </Row>
              <Text
                variant="footnote"
                color="textSecondary"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {hint}
              </Text>
            </TouchableCard>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, flexBasis: '45%', gap: 2, padding: spacing.md, borderWidth: 2 },
});
