import type { ReactElement, ReactNode } from 'react';

import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';

interface FieldGroupProps {
  label: string;
  hint?: string;
  children: ReactNode;
}

export function FieldGroup({ label, hint, children }: FieldGroupProps): ReactElement {
  return (
    <Column gap="sm">
      <Column gap="xs">
        <Text variant="heading">{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}
