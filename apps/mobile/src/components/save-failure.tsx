import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { Notice } from '../ui/notice';
import { showToast } from '../ui/toast';

/** For a screen that holds text which could not be saved. */
export function SaveFailureNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      title="Not saved yet"
      message="Your words are still here. Your phone may be out of space: free some up, then try again."
      action={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
    />
  );
}

/** Resolves to whether the write succeeded, and tells the user if it did not. */
export async function confirmWrite(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch {
    showToast('error', 'That change wasn’t saved. Check your phone’s free space and try again.');
    return false;
  }
}
