import { useFocusEffect } from 'expo-router';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useUnlock } from './use-unlock';
import { InterruptionScreen } from '../../components/interruption-screen';
import { Button } from '../../ui/button';
import { useBackButton } from '../../ui/use-back-button';

/** A link can open a screen beneath the lock whose field takes focus. */
function keepKeyboardDismissed(): () => void {
  Keyboard.dismiss();
  const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
  return () => subscription.remove();
}

export function LockScreen(): ReactElement {
  const { hasFailed, unlockApp } = useUnlock();
  useFocusEffect(keepKeyboardDismissed);
  // Back would otherwise close the screen beneath the lock.
  useBackButton(() => undefined);

  return (
    <InterruptionScreen
      scene="privacy"
      title="Your journal is locked"
      message={
        hasFailed
          ? 'That didn’t unlock it. Try again, or use your phone’s passcode.'
          : 'Everything is just as you left it.'
      }
      mainAction={<Button label="Unlock" icon={LockOpen} onPress={() => void unlockApp()} />}
    />
  );
}
