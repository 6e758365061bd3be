import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import type { IncompleteOutcome } from './use-purchases';
import { useAnnouncement } from '../../services/use-announcement';
import { Notice } from '../../ui/notice';

const notices: Record<IncompleteOutcome, { title: string; message: string }> = {
  pending: {
    title: 'Waiting for approval',
    message:
      'Your store hasn’t approved the payment yet. You can close this page: Premium unlocks as soon as it does.',
  },
  unverified: {
    title: 'We’re confirming your purchase',
    message:
      'The store has your payment, but we couldn’t confirm it yet. There’s no need to buy again. We’ll check each time you open the app.',
  },
};

export function IncompletePurchaseNotice({
  outcome,
}: {
  outcome: IncompleteOutcome;
}): ReactElement {
  useAnnouncement(notices[outcome].title);
  return <Notice icon={Hourglass} tone="amber" {...notices[outcome]} />;
}
