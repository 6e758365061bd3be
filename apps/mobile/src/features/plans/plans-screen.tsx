import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanCard } from './plan-card';
import { QueryFallback } from '../../components/query-fallback';
import { allPlansSelection } from '../../storage/mini-plans';
import { tables } from '../../storage/tables';
import { useLoadedRecord, usePagedRecordIds } from '../../storage/use-records';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import type { Action } from '../../ui/notice';
import { FixedScreen, Screen } from '../../ui/screen';
import { CARD_GAP, SCREEN_MARGIN } from '../../ui/tokens';

const writePlanAction: Action = {
  label: 'Write a plan',
  icon: Plus,
  onPress: () => router.navigate('/plan/new'),
};

const PlanRow = memo(function PlanRow({ id }: { id: string }): ReactElement {
  const plan = useLoadedRecord(tables.miniPlans, id);
  return <View style={styles.row}>{plan && <PlanCard plan={plan} />}</View>;
});

export function PlansScreen(): ReactElement {
  const plans = usePagedRecordIds(tables.miniPlans, allPlansSelection);
  const { status, data: ids, retry, loadNextPage } = plans;
  const header = <Header title="Mini-plans" />;

  if (!ids?.length) {
    return (
      <Screen header={header}>
        <QueryFallback
          status={status}
          onRetry={retry}
          emptyState={{
            scene: 'plan',
            title: 'Make it smaller',
            message: 'Turn a hard thing into a few small steps, on your own or with the AI guide.',
            action: writePlanAction,
          }}
        />
      </Screen>
    );
  }

  return (
    <FixedScreen header={header} footer={<Button {...writePlanAction} />}>
      <FlashList
        data={ids}
        keyExtractor={(id) => id}
        renderItem={({ item: id }) => <PlanRow id={id} />}
        // A plan that moves to the top must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
      />
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: CARD_GAP / 2 },
});
