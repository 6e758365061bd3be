import { createDraftEntry } from '@cbt/core';
import { useState, type ReactElement } from 'react';

import { EntryEditor } from './entry-editor';
import { useServices } from '../../services/services';

export function NewEntryScreen(): ReactElement {
  const { clock } = useServices();
  const [draft] = useState(() => createDraftEntry(clock.now()));
  return <EntryEditor initialEntry={draft} />;
}
