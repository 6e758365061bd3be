import { listSessionTexts, type PracticeSession } from '@cbt/core';
import { useState, type ReactElement } from 'react';

import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';

interface RestartButtonProps {
  session: PracticeSession;
  size?: 'regular' | 'compact';
  onRestart: () => void;
}

/** Asks first if restarting would discard something that the user wrote. */
export function RestartButton({ session, size, onRestart }: RestartButtonProps): ReactElement {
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
      <Button label="Start again" variant="tonal" size={size} onPress={handlePress} />
      <Dialog
        isOpen={isConfirming}
        isDestructive
        title="Start from the beginning?"
        message="This session’s answers so far will be removed."
        confirmLabel="Remove and start again"
        cancelLabel="Keep my answers"
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
