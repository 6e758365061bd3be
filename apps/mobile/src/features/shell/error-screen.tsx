import type { ErrorBoundaryProps } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { openHome } from './open-home';
import { InterruptionScreen } from '../../components/interruption-screen';
import { Button } from '../../ui/button';

/** Replaces a private screen that failed to render. It omits the error, which can quote user text. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  function leaveScreen(): void {
    openHome();
    // The boundary may enclose Home too.
    void retry();
  }

  return (
    <InterruptionScreen
      scene="stress"
      title="Something went wrong"
      message="It’s nothing you did. Everything you saved is still on this phone."
      mainAction={<Button label="Try again" icon={RotateCw} onPress={() => void retry()} />}
    >
      <Button label="Go to Home" variant="plain" onPress={leaveScreen} />
    </InterruptionScreen>
  );
}
