import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { Notice } from '../ui/notice';

interface LoadFailureNoticeProps {
  title: string;
  onRetry: () => void;
}

/** The state of one card whose storage query failed, on a screen that otherwise works. */
export function LoadFailureNotice({ title, onRetry }: LoadFailureNoticeProps): ReactElement {
  return (
    <Notice
      icon={CircleAlert}
      title={title}
      message="Nothing has been changed or removed."
      action={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
    />
  );
}
