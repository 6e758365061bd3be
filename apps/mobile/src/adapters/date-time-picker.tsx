import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../services/device';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { useTheme } from '../ui/theme';

function IosPickerSheet({
  mode,
  title,
  value,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const { isDark, colors } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onDismiss}
      footer={<Button label="Done" onPress={() => onConfirm(selectedValue)} />}
    >
      <NativePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedValue}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => setSelectedValue(date)}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.primary}
        style={styles.picker}
      />
    </Sheet>
  );
}

// The library's component is not used here: it resets the dialog whenever a callback prop changes.
function AndroidPickerDialog({
  mode,
  value,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): null {
  const handleValueChange = useEffectEvent((_event: unknown, date: Date) => onConfirm(date));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'ios' ? <IosPickerSheet {...props} /> : <AndroidPickerDialog {...props} />;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
