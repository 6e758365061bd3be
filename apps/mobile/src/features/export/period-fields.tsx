import { formatFullDate, parseLocalDate, toLocalDate, type Period } from '@cbt/core';
import { useState, type ReactElement } from 'react';

import { useServices } from '../../services/services';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';

interface PeriodFieldsProps {
  period: Period;
  onChange: (period: Period) => void;
}

const fields = ['startDate', 'endDate'] as const;
const fieldTitles = { startDate: 'From', endDate: 'To' };

export function PeriodFields({ period, onChange }: PeriodFieldsProps): ReactElement {
  const { clock, DateTimePicker } = useServices();
  const [editedField, setEditedField] = useState<keyof Period>();

  function confirmDate(field: keyof Period, value: Date): void {
    const date = toLocalDate(value);
    const nextPeriod = { ...period, [field]: date };
    const isOrdered = nextPeriod.startDate <= nextPeriod.endDate;
    // A date beyond the other end of the period moves that end too.
    onChange(isOrdered ? nextPeriod : { startDate: date, endDate: date });
    setEditedField(undefined);
  }

  return (
    <>
      <ListGroup>
        {fields.map((field) => (
          <ListRow
            key={field}
            title={fieldTitles[field]}
            value={formatFullDate(period[field])}
            onPress={() => setEditedField(field)}
          />
        ))}
      </ListGroup>
      {editedField && (
        <DateTimePicker
          mode="date"
          title={fieldTitles[editedField]}
          value={parseLocalDate(period[editedField])}
          maximumDate={clock.now()}
          onConfirm={(value) => confirmDate(editedField, value)}
          onDismiss={() => setEditedField(undefined)}
        />
      )}
    </>
  );
}
