import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';

import { PlanCard } from './plan-card';
import { RecordList } from '../../components/record-list';
import { allPlansSelection } from '../../storage/mini-plans';
import { tables } from '../../storage/tables';
import { useLoadedRecord } from '../../storage/use-records';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { FixedScreen } from '../../ui/screen';

const PlanRow = memo(function PlanRow({ id }: { id: string }): ReactElement | null {
  const plan = useLoadedRecord(tables.miniPlans, id);
  return plan ? <PlanCard plan={plan} /> : null;
});

export function PlansScreen(): ReactElement {
  return (
    <FixedScreen
      header={<Header title="Mini-plans" />}
      footer={
        <Button label="Write a plan" icon={Plus} onPress={() => router.navigate('/plan/new')} />
      }
    >
      <RecordList
        table={tables.miniPlans}
        selection={allPlansSelection}
        renderRecord={(id) => <PlanRow id={id} />}
        emptyState={{
          scene: 'plan',
          title: 'Make it smaller',
          message: 'Turn a hard thing into a few small steps, on your own or with the AI guide.',
        }}
      />
    </FixedScreen>
  );
}
