import { useIsFocused } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement, ReactNode } from 'react';

import { openPanicHelp } from './panic-help-button';
import { useAnnouncement } from '../services/use-announcement';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import type { SceneName } from '../ui/illustrations/illustration';
import { Screen } from '../ui/screen';

interface InterruptionScreenProps {
  scene: SceneName;
  title: string;
  message: string;
  mainAction: ReactNode;
  children?: ReactNode;
}

/** Shown in place of the screen that the user expected. It always offers Panic help. */
export function InterruptionScreen({
  mainAction,
  children,
  ...content
}: InterruptionScreenProps): ReactElement {
  useAnnouncement(useIsFocused() ? `${content.title}. ${content.message}` : undefined);
  return (
    <Screen
      footer={
        <>
          {mainAction}
          <Button label="Panic help" icon={LifeBuoy} variant="tonal" onPress={openPanicHelp} />
        </>
      }
    >
      <EmptyState {...content} />
      {children}
    </Screen>
  );
}
