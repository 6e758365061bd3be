import { formatRelativeDay, parseLocalDate, toLocalDate } from '@cbt/core';
import { endOfDay } from 'date-fns/endOfDay';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';

import { useServices } from '../../../services/services';
import { useToday } from '../../../services/use-clock';
import { ListGroup } from '../../../ui/list-group';
import { ListRow } from '../../../ui/list-row';
import { useEntryValue, type EntryForm } from '../entry-form';

export function DateField({ form }: { form: EntryForm }): ReactElement {
  const { DateTimePicker } = useServices();
  const today = useToday();
  const localDate = useEntryValue(form, (entry) => entry.localDate);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmDate(date: Date): void {
    setIsPickerOpen(false);
    form.editEntry({ localDate: toLocalDate(date) });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title="When was this?"
          icon={CalendarDays}
          value={formatRelativeDay(localDate, today)}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="When was this?"
          value={parseLocalDate(localDate)}
          maximumDate={endOfDay(parseLocalDate(today))}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
