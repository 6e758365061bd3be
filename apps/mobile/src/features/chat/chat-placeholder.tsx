import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { LoadFailure } from '../../components/load-failure';
import type { QueryStatus } from '../../storage/use-storage-query';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { Skeleton } from '../../ui/skeleton';
import { radii, SCREEN_MARGIN } from '../../ui/tokens';

interface ChatPlaceholderProps {
  /** `ready` means that the conversation does not exist. */
  status: QueryStatus;
  onRetry: () => void;
}

/** Shown in place of messages that are loading or cannot be loaded. */
export function ChatPlaceholder({ status, onRetry }: ChatPlaceholderProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {status === 'loading' && (
        <Column accessible role="progressbar" aria-label="Loading" fill gap="md" justify="flex-end">
          <Column align="flex-end">
            <Skeleton width="65%" height={68} radius={radii.card} />
          </Column>
          <Skeleton width="90%" />
          <Skeleton width="80%" />
          <Skeleton width="45%" />
        </Column>
      )}
      {status === 'failed' && <LoadFailure onRetry={onRetry} />}
      {status === 'ready' && (
        <EmptyState
          scene="search"
          title="This conversation isn’t here"
          message="It may have been deleted. You can always start another."
          action={{ label: 'New conversation', onPress: () => router.replace('/chat/new') }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SCREEN_MARGIN } });
