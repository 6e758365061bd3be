import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Footnote } from './footnote';
import type { RequestFailure } from '../services/request-error';
import { Row } from '../ui/layout';
import { Notice } from '../ui/notice';
import { Tag } from '../ui/tag';

export const requestFailureMessages: Record<RequestFailure, string> = {
  unreachable: 'We couldn’t connect. Check your connection and try again.',
  timeout: 'That took too long. Please try again.',
  busy: 'Busy, try again shortly',
  'quota-exceeded': 'You’ve used your free allowance for now.',
  'fair-use-exceeded': 'You’ve reached the fair-use limit for now. Please try again later.',
  'purchase-refused': 'The purchase didn’t go through.',
  failed: 'Something went wrong on our side. Please try again.',
};

export function AiStandingLabel(): ReactElement {
  return <Footnote>AI support, not a substitute for professional care.</Footnote>;
}

export function OfflineNotice(): ReactElement {
  return (
    <Notice
      icon={WifiOff}
      title="You’re offline"
      message="Exercises, your journal and panic help still work."
    />
  );
}

export function OfflineTag(): ReactElement {
  return (
    <Row justify="center">
      <Tag icon={WifiOff} label="You’re offline" />
    </Row>
  );
}
