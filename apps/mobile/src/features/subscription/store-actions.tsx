import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { usePurchases } from './use-purchases';
import { useServices } from '../../services/services';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { showToast } from '../../ui/toast';

/** Manage is offered without Premium too, because a plan on hold can still be billed. */
export function StoreActions(): ReactElement {
  const { subscriptionService } = useServices();
  const { runningOperation, restorePurchases } = usePurchases();
  const isRestoring = runningOperation === 'restore';

  function openManagementPage(): void {
    subscriptionService
      .openManagementPage()
      .catch(() =>
        showToast('error', 'That didn’t open. Look for Subscriptions in your store app.'),
      );
  }

  return (
    <ListGroup title="Subscription">
      <ListRow
        icon={RotateCcw}
        title="Restore purchases"
        value={isRestoring ? 'Checking…' : undefined}
        trailingIcon={null}
        disabled={isRestoring}
        onPress={restorePurchases}
      />
      <ListRow
        icon={CreditCard}
        title="Manage or cancel"
        role="link"
        trailingIcon={ArrowUpRight}
        onPress={openManagementPage}
      />
    </ListGroup>
  );
}
