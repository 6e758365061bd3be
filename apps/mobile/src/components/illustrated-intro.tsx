import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Illustration, type SceneName } from '../ui/illustrations/illustration';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { radii, spacing } from '../ui/tokens';

interface IllustratedIntroProps {
  scene?: SceneName;
  title: string;
  message: string;
}

const PICTURE_HEIGHT_FRACTION = 0.19;

/** The picture, title and sentence that open one step of a task. */
export function IllustratedIntro({ scene, title, message }: IllustratedIntroProps): ReactElement {
  const height = useWindowDimensions().height * PICTURE_HEIGHT_FRACTION;
  return (
    <Column gap="sm" style={{ marginBottom: spacing.xs }}>
      {scene && (
        <Illustration
          scene={scene}
          style={{ height, borderRadius: radii.card, marginBottom: spacing.sm }}
        />
      )}
      <Text variant="title">{title}</Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}
