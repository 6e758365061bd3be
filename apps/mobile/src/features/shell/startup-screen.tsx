import type { ReactElement } from 'react';

import { PanicHelpButton } from '../../components/panic-help-button';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { radii, spacing } from '../../ui/tokens';

/** Shown while the database opens. */
export function StartupScreen(): ReactElement {
  return (
    <Screen>
      <Row justify="space-between" style={{ paddingVertical: spacing.sm }}>
        <Skeleton width="45%" height={28} />
        <PanicHelpButton />
      </Row>
      <Column accessible role="progressbar" aria-label="Opening your journal" gap="md">
        <Skeleton height={128} radius={radii.card} />
        <Skeleton height={102} radius={radii.card} />
        <Skeleton height={172} radius={radii.card} />
      </Column>
    </Screen>
  );
}
