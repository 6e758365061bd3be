import { formatCount } from '@cbt/core';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PenLine from 'lucide-react-native/icons/pen-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useFailedEntryIds } from '../../storage/journal-buffer';
import { useStorage } from '../../storage/storage-provider';
import { useUnreadableRecordCount } from '../../storage/use-records';
import { Notice } from '../../ui/notice';

/** Reports writing that could not be stored, and records that could not be read. */
export function JournalNotices(): ReactElement {
  const failedEntryIds = useFailedEntryIds(useStorage());
  const unreadableCount = useUnreadableRecordCount();
  return (
    <>
      {failedEntryIds.map((entryId) => (
        <Notice
          key={entryId}
          tone="danger"
          icon={CircleAlert}
          title="An entry isn’t saved yet"
          message="Your words are kept while the app is open, and we’re still trying. Your phone may be out of space."
          action={{
            label: 'Open entry',
            icon: PenLine,
            onPress: () => router.navigate(`/entry/${entryId}/edit`),
          }}
        />
      ))}
      {unreadableCount > 0 && (
        <Notice
          icon={TriangleAlert}
          title={`${formatCount(unreadableCount, 'record')} couldn’t be read`}
          message="Nothing has been removed from this phone, and everything else works as usual."
        />
      )}
    </>
  );
}
