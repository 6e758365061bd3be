import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { GroundingPrompt } from './grounding-prompts';
import { Orb } from '../../components/orb';
import { useAnnouncement } from '../../services/use-announcement';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface ItemCircleProps {
  position: number;
  itemCount: number;
}

const MAX_ORB_SIZE = 190;
const ORB_HEIGHT_RATIO = 0.21;
const CIRCLE_SIZE = 56;

function ItemCircle({ position, itemCount }: ItemCircleProps): ReactElement {
  const colors = useColors();
  const [isChecked, setIsChecked] = useState(false);
  return (
    <Touchable
      role="checkbox"
      aria-label={`Found ${position} of ${itemCount}`}
      aria-checked={isChecked}
      haptic="selection"
      onPress={() => setIsChecked(!isChecked)}
      style={[styles.circle, { backgroundColor: isChecked ? colors.primary : colors.surfaceMuted }]}
    >
      {isChecked ? (
        <Icon icon={Check} color="onPrimary" size={24} />
      ) : (
        <Text variant="button">{position}</Text>
      )}
    </Touchable>
  );
}

export function GroundingStep({ itemCount, icon, title, hint }: GroundingPrompt): ReactElement {
  const orbSize = Math.min(MAX_ORB_SIZE, useWindowDimensions().height * ORB_HEIGHT_RATIO);
  useAnnouncement(title);
  return (
    <Column align="center" gap="md">
      <Orb size={orbSize}>
        <Icon icon={icon} color="onPrimary" size={orbSize / 4} />
      </Orb>
      <Text variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="lead" color="textSecondary" align="center">
        {hint}
      </Text>
      <Row gap="sm" justify="center" style={styles.circles}>
        {Array.from({ length: itemCount }, (_, index) => (
          <ItemCircle key={index} position={index + 1} itemCount={itemCount} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: 268, marginTop: spacing.sm },
  circles: { alignSelf: 'stretch', marginTop: spacing.xs },
  circle: {
    flex: 1,
    maxWidth: CIRCLE_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
