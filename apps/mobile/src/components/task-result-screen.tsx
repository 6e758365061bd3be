import type { ReactElement, ReactNode } from 'react';

import { useAnnouncement } from '../services/use-announcement';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import type { SceneName } from '../ui/illustrations/illustration';
import type { Action } from '../ui/notice';
import { Screen } from '../ui/screen';

interface TaskResultScreenProps {
  header: ReactNode;
  scene: SceneName;
  title: string;
  message: string;
  action: Action;
  /** Shown above the picture. */
  children?: ReactNode;
}

/** The last step of a backup, restore or import. */
export function TaskResultScreen({
  header,
  action,
  children,
  ...content
}: TaskResultScreenProps): ReactElement {
  useAnnouncement(`${content.title}. ${content.message}`);
  return (
    <Screen header={header} footer={<Button {...action} />}>
      {children}
      <EmptyState {...content} />
    </Screen>
  );
}
