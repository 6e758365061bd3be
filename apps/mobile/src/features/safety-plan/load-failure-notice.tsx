import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { Notice } from '../../ui/notice';

interface LoadFailureNoticeProps {
  subject: 'contacts' | 'plan';
  onRetry: () => void;
}

/** Inline, unlike `LoadFailure`, so that the help around it stays in view. */
export function LoadFailureNotice({ subject, onRetry }: LoadFailureNoticeProps): ReactElement {
  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      title={`Your ${subject} didn’t load`}
      message="Nothing has been changed or removed."
      action={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
    />
  );
}
