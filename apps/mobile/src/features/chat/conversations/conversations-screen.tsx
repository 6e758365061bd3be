import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ConversationOverlay, type OverlayState } from './conversation-overlay';
import { ConversationRow } from './conversation-row';
import { AiStandingLabel } from '../../../components/ai-notices';
import { LoadFailure } from '../../../components/load-failure';
import { PictureCard, thumbnailStyle } from '../../../components/picture-card';
import { TabHeader } from '../../../components/tab-header';
import { allConversationsSelection } from '../../../storage/conversations';
import { tables } from '../../../storage/tables';
import { usePagedRecordIds } from '../../../storage/use-records';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Icon } from '../../../ui/icon';
import { Illustration } from '../../../ui/illustrations/illustration';
import { Column } from '../../../ui/layout';
import { GroupTitle } from '../../../ui/list-group';
import type { Action } from '../../../ui/notice';
import { FixedScreen, Screen } from '../../../ui/screen';
import { SkeletonCards } from '../../../ui/skeleton';
import { SCREEN_MARGIN, spacing } from '../../../ui/tokens';

const newConversationAction: Action = {
  label: 'New conversation',
  icon: Plus,
  onPress: () => router.navigate('/chat/new'),
};

function PlansLink(): ReactElement {
  return (
    <PictureCard
      picture={<Illustration scene="plan" style={thumbnailStyle} />}
      title="Mini-plans"
      subtitle="One step at a time"
      onPress={() => router.navigate('/plans')}
      trailing={<Icon icon={ChevronRight} color="textSecondary" size={18} />}
    />
  );
}

export function ConversationsScreen(): ReactElement {
  const conversations = usePagedRecordIds(tables.conversations, allConversationsSelection);
  const { status, data: ids, retry, loadNextPage } = conversations;
  const [overlay, setOverlay] = useState<OverlayState>();
  const listRef = useRef<FlashListRef<string>>(null);
  useScrollToTop(listRef);
  const header = <TabHeader title="AI guide" />;

  if (!ids?.length) {
    return (
      <Screen header={header}>
        {status === 'loading' && <SkeletonCards />}
        {status === 'failed' && <LoadFailure onRetry={retry} />}
        {status === 'ready' && (
          <>
            <EmptyState
              scene="guide"
              title="Talk it through"
              message="Untangle a thought, find a practice or make a small plan."
              action={newConversationAction}
            />
            <PlansLink />
            <AiStandingLabel />
          </>
        )}
      </Screen>
    );
  }

  return (
    <FixedScreen
      header={header}
      footer={<Button {...newConversationAction} style={styles.mainAction} />}
    >
      <FlashList
        ref={listRef}
        data={ids}
        keyExtractor={(id) => id}
        // The key stops a recycled row from staying swiped open for another conversation.
        renderItem={({ item: id }) => (
          <ConversationRow key={id} id={id} onOpenOverlay={setOverlay} />
        )}
        ListHeaderComponent={
          <Column gap="md" style={styles.listHeader}>
            <PlansLink />
            <GroupTitle>Conversations</GroupTitle>
          </Column>
        }
        // A conversation that moves to the top must not drag the viewport with it.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
      />
      {overlay && <ConversationOverlay {...overlay} onChange={setOverlay} />}
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.xs },
  mainAction: { marginBottom: spacing.md },
});
