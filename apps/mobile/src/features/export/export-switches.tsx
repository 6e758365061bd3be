import Flower2 from 'lucide-react-native/icons/flower-2';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import type { ExportOptions } from '../../storage/export';
import { ListGroup } from '../../ui/list-group';
import { SwitchRow } from '../../ui/list-row';

interface ExportSwitchesProps {
  options: ExportOptions;
  canIncludePractice: boolean;
  onChange: (options: ExportOptions) => void;
}

export function ExportSwitches({
  options,
  canIncludePractice,
  onChange,
}: ExportSwitchesProps): ReactElement {
  return (
    <ListGroup title="Also include">
      {canIncludePractice && (
        <SwitchRow
          icon={Flower2}
          title="Practice"
          subtitle="Exercises and panic help"
          isOn={options.includePractice}
          onChange={(includePractice) => onChange({ ...options, includePractice })}
        />
      )}
      {canIncludePractice && options.includePractice && (
        <SwitchRow
          icon={PenLine}
          title="Exercise answers and notes"
          isOn={options.includeAnswers}
          onChange={(includeAnswers) => onChange({ ...options, includeAnswers })}
        />
      )}
      <SwitchRow
        icon={Sparkles}
        title="AI analyses"
        isOn={options.includeAnalyses}
        onChange={(includeAnalyses) => onChange({ ...options, includeAnalyses })}
      />
    </ListGroup>
  );
}
