import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';

import type { DateTimePickerProps } from '../../src/services/device';
import { Button } from '../../src/ui/button';
import { Sheet } from '../../src/ui/sheet';
import { TextField } from '../../src/ui/text-field';

const inputFormats = {
  date: { label: 'Date (YYYY-MM-DD)', pattern: 'yyyy-MM-dd' },
  time: { label: 'Time (HH:MM)', pattern: 'HH:mm' },
};

/** Takes the value as text, where the phone would show its own picker. */
export function FakeDateTimePicker({
  mode,
  title,
  value,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const { label, pattern } = inputFormats[mode];
  const [text, setText] = useState(format(value, pattern));
  const parsedValue = parse(text, pattern, value);
  const isAllowed = isValid(parsedValue) && (!maximumDate || parsedValue <= maximumDate);
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onDismiss}
      footer={<Button label="Done" disabled={!isAllowed} onPress={() => onConfirm(parsedValue)} />}
    >
      <TextField label={label} value={text} onChangeText={setText} />
    </Sheet>
  );
}
