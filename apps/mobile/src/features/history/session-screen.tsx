import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SessionDetails } from './session-details';
import { QueryFallback } from '../../components/query-fallback';
import { confirmWrite } from '../../components/save-failure';
import { deletePracticeSession } from '../../storage/sessions';
import { useStorage } from '../../storage/storage-provider';
import { tables } from '../../storage/tables';
import { useRecord } from '../../storage/use-records';
import { Header } from '../../ui/header';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';

export function SessionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const storage = useStorage();
  const { status: recordStatus, data: session, retry } = useRecord(tables.sessions, id);
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteSession(): Promise<void> {
    setIsDeleting(true);
    if (await confirmWrite(deletePracticeSession(storage, id))) {
      showToast('success', 'Session deleted');
      navigateBack();
    } else {
      setIsDeleting(false);
    }
  }

  if (session && !isDeleting)
    return <SessionDetails session={session} onDelete={() => void deleteSession()} />;

  const status = isDeleting ? 'loading' : recordStatus;
  return (
    <Screen header={<Header title="Session" />}>
      <QueryFallback
        status={status}
        onRetry={retry}
        emptyState={{
          scene: 'search',
          title: 'This session isn’t here',
          message: 'It may have been deleted.',
          action: { label: 'Go back', onPress: navigateBack },
        }}
      />
    </Screen>
  );
}
