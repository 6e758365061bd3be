import { formatPeriod } from '@cbt/core';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';

import { PeriodFields } from './period-fields';
import type { ExportScopeState, ScopeChoice } from './use-export-scope';
import { SummaryRow } from '../../components/summary-row';
import { Chip } from '../../ui/chip';
import { IconBadge } from '../../ui/icon-badge';
import { Row } from '../../ui/layout';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';

interface ScopePickerProps {
  state: ExportScopeState;
  /** What the scope holds, such as "3 entries". */
  contentsText: string;
  onPickEntries: () => void;
}

const choices: { value: ScopeChoice; label: string }[] = [
  { value: 'week', label: 'Last 7 days' },
  { value: 'month', label: 'Last 30 days' },
  { value: 'all', label: 'Everything' },
  { value: 'dates', label: 'Choose dates' },
  { value: 'entries', label: 'Choose entries' },
];

export function ScopePicker({
  state: { choice, scope, setChoice, setCustomPeriod },
  contentsText,
  onPickEntries,
}: ScopePickerProps): ReactElement {
  function selectChoice(value: ScopeChoice): void {
    setChoice(value);
    if (value === 'entries') onPickEntries();
  }

  return (
    <>
      <Row wrap role="radiogroup" aria-label="What to share" gap="sm">
        {choices.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === choice}
            onPress={() => selectChoice(value)}
          />
        ))}
      </Row>
      {choice === 'dates' && scope.kind === 'period' && (
        <PeriodFields period={scope} onChange={setCustomPeriod} />
      )}
      <ListGroup>
        {scope.kind === 'entries' ? (
          <ListRow
            leading={<IconBadge icon={NotebookPen} tone="green" size={40} />}
            title={contentsText}
            subtitle="Change your selection"
            onPress={onPickEntries}
          />
        ) : (
          <SummaryRow
            icon={NotebookPen}
            tone="green"
            title={contentsText}
            subtitle={scope.kind === 'period' ? formatPeriod(scope) : 'Since you started'}
          />
        )}
      </ListGroup>
    </>
  );
}
