import type { ReactElement, ReactNode } from 'react';

import { PanicHelpButton } from '../../components/panic-help-button';
import { useAnnouncement } from '../../services/use-announcement';
import { Button } from '../../ui/button';
import { FadeIn } from '../../ui/fade-in';
import { Header } from '../../ui/header';
import type { Action } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CARD_GAP } from '../../ui/tokens';

interface SetupStepProps {
  picture?: ReactNode;
  title: string;
  action: Action;
  onBack: () => void;
  children: ReactNode;
}

/** The layout of the steps that follow the intro cards. */
export function SetupStep({
  picture,
  title,
  action,
  onBack,
  children,
}: SetupStepProps): ReactElement {
  useAnnouncement(title);
  return (
    <Screen
      header={<Header onExit={onBack} actions={<PanicHelpButton label="I need help now" />} />}
      footer={<Button {...action} />}
    >
      <FadeIn style={{ gap: CARD_GAP }}>
        {picture}
        <Text variant="title">{title}</Text>
        {children}
      </FadeIn>
    </Screen>
  );
}
