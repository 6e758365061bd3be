import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { EmptyState } from '../ui/empty-state';

/** The state of a screen whose storage query failed. */
export function LoadFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      scene="change"
      title="This didn’t load"
      message="Nothing has been changed or removed. What you wrote is still on this phone."
      action={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
    />
  );
}
