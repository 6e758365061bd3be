import { isEntryEmpty, type JournalEntry } from '@cbt/core';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { useEntryValue, type EntryForm } from './entry-form';
import type { EditorActions } from './use-editor-actions';
import type { EntryPersistence } from './use-entry-persistence';
import { SaveFailureNotice } from '../../components/save-failure';
import type { Observable } from '../../services/observable';
import { useObservable } from '../../services/use-device-state';
import type { SaveStatus } from '../../storage/autosaver';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE } from '../../ui/tokens';

interface SaveIndicatorProps {
  form: EntryForm;
  status: Observable<SaveStatus>;
}

interface SaveFailureProps {
  persistence: EntryPersistence;
  actions: EditorActions;
}

const statusLabels: Record<JournalEntry['status'], Record<SaveStatus, string>> = {
  draft: { idle: 'New entry', saving: 'Saving…', saved: 'Draft saved', failed: 'Not saved' },
  saved: { idle: 'Editing', saving: 'Saving…', saved: 'Edits kept', failed: 'Not saved' },
};

export function SaveIndicator({ form, status }: SaveIndicatorProps): ReactElement {
  const entryStatus = useEntryValue(form, (entry) => entry.status);
  const isEmpty = useEntryValue(form, isEntryEmpty);
  const autosaveStatus = useObservable(status);
  // Autosave drops an empty draft, so there is nothing to call saved.
  const saveStatus = isEmpty ? 'idle' : autosaveStatus;
  const color = saveStatus === 'failed' ? 'danger' : 'textSecondary';
  return (
    <Row gap="xs" justify="center">
      {saveStatus === 'saved' && <Icon icon={Check} color={color} size={14} />}
      {saveStatus === 'failed' && <Icon icon={CircleAlert} color={color} size={14} />}
      <Text variant="caption" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {statusLabels[entryStatus][saveStatus]}
      </Text>
    </Row>
  );
}

/** Retries whichever failed: the user's Save, or else the autosave. */
export function SaveFailure({ persistence, actions }: SaveFailureProps): ReactElement | null {
  const autosaveStatus = useObservable(persistence.autosaveStatus);
  if (actions.hasSaveFailed) return <SaveFailureNotice onRetry={actions.saveEntry} />;
  if (autosaveStatus !== 'failed') return null;
  return <SaveFailureNotice onRetry={() => void persistence.flushAutosave()} />;
}
