import type { FocusArea } from '@cbt/core';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';

import { categoryTones } from '../../components/category-tones';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { layoutStyles, Row } from '../../ui/layout';
import { getToneColors } from '../../ui/palettes';
import { Text } from '../../ui/text';

interface TakeawayCardProps {
  focusArea: FocusArea;
  takeaway: string;
}

export function TakeawayCard({ focusArea, takeaway }: TakeawayCardProps): ReactElement {
  const tone = categoryTones[focusArea];
  const { foreground } = getToneColors(tone);
  return (
    <Card tone={tone}>
      <Row gap="xs">
        <Icon icon={Lightbulb} color={foreground} size={16} />
        <Text variant="label" color={foreground} style={layoutStyles.shrink}>
          Take this with you
        </Text>
      </Row>
      <Text variant="quote">{takeaway}</Text>
    </Card>
  );
}
