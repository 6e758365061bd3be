import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Illustration, type SceneName } from '../ui/illustrations/illustration';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { radii, spacing } from '../ui/tokens';

interface IllustratedIntroProps {
  scene?: SceneName;
  title: string;
  message: string;
}

/** The picture, title and sentence that open one step of a task. */
export function IllustratedIntro({ scene, title, message }: IllustratedIntroProps): ReactElement {
  return (
    <Column gap="sm" style={styles.container}>
      {scene && <Illustration scene={scene} style={styles.picture} />}
      <Text variant="title">{title}</Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { marginVertical: spacing.xs },
  picture: {
    width: '100%',
    aspectRatio: 16 / 9,
    borderRadius: radii.card,
    marginBottom: spacing.sm,
  },
});
