import { addLocalDays, type LocalDate, type Period } from '@cbt/core';
import { useCallback, useMemo, useState } from 'react';

import { useToday } from '../../services/use-clock';
import type { ExportScope } from '../../storage/export';

export type ScopeChoice = 'week' | 'month' | 'all' | 'dates' | 'entries';

export interface ExportScopeState {
  choice: ScopeChoice;
  scope: ExportScope;
  entryIds: string[];
  setChoice: (choice: ScopeChoice) => void;
  setCustomPeriod: (period: Period) => void;
  toggleEntry: (entryId: string) => void;
}

/** Today is the last of the `dayCount` days. */
function getRecentPeriod(dayCount: number, today: LocalDate): Period {
  return { startDate: addLocalDays(today, 1 - dayCount), endDate: today };
}

export function useExportScope(initialEntryId: string | undefined): ExportScopeState {
  const today = useToday();
  const [choice, setChoice] = useState<ScopeChoice>(initialEntryId ? 'entries' : 'week');
  const [customPeriod, setCustomPeriod] = useState(() => getRecentPeriod(14, today));
  const [entryIds, setEntryIds] = useState(initialEntryId ? [initialEntryId] : []);

  const scope = useMemo(() => {
    const scopes: Record<ScopeChoice, ExportScope> = {
      week: { kind: 'period', ...getRecentPeriod(7, today) },
      month: { kind: 'period', ...getRecentPeriod(30, today) },
      all: { kind: 'all' },
      dates: { kind: 'period', ...customPeriod },
      entries: { kind: 'entries', entryIds },
    };
    return scopes[choice];
  }, [choice, today, customPeriod, entryIds]);

  const toggleEntry = useCallback((entryId: string) => {
    setEntryIds((ids) =>
      ids.includes(entryId) ? ids.filter((id) => id !== entryId) : [...ids, entryId],
    );
  }, []);

  return { choice, scope, entryIds, setChoice, setCustomPeriod, toggleEntry };
}
