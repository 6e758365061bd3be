import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';

import { SessionCard } from './session-card';
import { RecordList } from '../../components/record-list';
import { selectSessions, type SessionStatus } from '../../storage/sessions';
import { tables } from '../../storage/tables';
import { Header } from '../../ui/header';
import { FixedScreen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';

const segments = [
  { value: 'finished', label: 'Finished' },
  { value: 'started', label: 'In progress' },
] as const;

const emptyTexts: Record<SessionStatus, { title: string; message: string }> = {
  finished: {
    title: 'Your sessions will gather here',
    message: 'Each exercise you finish is kept, with anything you wrote along the way.',
  },
  started: {
    title: 'Nothing in progress',
    message: 'If you leave an exercise part-way, it waits here with your answers.',
  },
};

export function HistoryScreen(): ReactElement {
  const [status, setStatus] = useState<SessionStatus>('finished');
  const selection = useMemo(() => selectSessions(status), [status]);
  return (
    <FixedScreen
      header={
        <>
          <Header title="Your sessions" />
          <SegmentedControl segments={segments} value={status} onChange={setStatus} />
        </>
      }
    >
      <RecordList
        key={status}
        table={tables.sessions}
        selection={selection}
        renderRecord={(id) => <SessionCard sessionId={id} variant="subject" />}
        emptyState={{
          scene: 'progress',
          action: { label: 'Find an exercise', onPress: () => router.dismissTo('/exercises') },
          ...emptyTexts[status],
        }}
      />
    </FixedScreen>
  );
}
