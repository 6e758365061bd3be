import { listSessionTexts, type PracticeSession } from '@cbt/core';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';

import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';

interface RestartButtonProps {
  session: PracticeSession;
  onRestart: () => void;
}

/** Asks first if restarting would discard something that the user wrote. */
export function RestartButton({ session, onRestart }: RestartButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function handlePress(): void {
    if (listSessionTexts(session).length > 0) setIsConfirming(true);
    else onRestart();
  }

  function handleConfirm(): void {
    setIsConfirming(false);
    onRestart();
  }

  return (
    <>
      <Button
        label="Start again"
        icon={RotateCcw}
        variant="plain"
        size="compact"
        onPress={handlePress}
      />
      <Dialog
        isOpen={isConfirming}
        isDestructive
        title="Start from the beginning?"
        message="The answers you’ve given so far will be removed. Finished sessions stay as they are."
        confirmLabel="Remove and start again"
        cancelLabel="Keep my answers"
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
