import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Icon } from '../../ui/icon';
import { Column, layoutStyles, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const benefits = [
  'Every exercise, in all five areas',
  'Talk to the AI guide whenever you need',
  'An analysis for any journal entry',
];

export function PremiumBenefits(): ReactElement {
  return (
    <Column gap="sm">
      {benefits.map((benefit) => (
        <Row key={benefit} gap="sm">
          <Icon icon={Check} color="primary" />
          <Text style={layoutStyles.fill}>{benefit}</Text>
        </Row>
      ))}
    </Column>
  );
}
