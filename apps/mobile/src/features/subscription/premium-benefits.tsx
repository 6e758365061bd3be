import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Icon } from '../../ui/icon';
import { Column, layoutStyles, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

const benefits = [
  'Every exercise, in all five areas',
  'More time with the AI guide',
  'An analysis for any entry',
];

export function PremiumBenefits(): ReactElement {
  return (
    <Column gap="sm" style={{ paddingVertical: spacing.xs }}>
      {benefits.map((benefit) => (
        <Row key={benefit} gap="sm">
          <Icon icon={Check} color="primary" />
          <Text style={layoutStyles.fill}>{benefit}</Text>
        </Row>
      ))}
    </Column>
  );
}
