import type { ReactElement } from 'react';

import { AiStandingLabel } from '../../components/ai-notices';
import { PanicHelpButton } from '../../components/panic-help-button';
import { Header } from '../../ui/header';
import { Column } from '../../ui/layout';
import { spacing } from '../../ui/tokens';

export function ChatHeader({ title }: { title?: string }): ReactElement {
  return (
    <Column style={{ paddingBottom: spacing.sm }}>
      <Header title={title || 'AI guide'} titleAlign="left" actions={<PanicHelpButton />} />
      <AiStandingLabel />
    </Column>
  );
}
