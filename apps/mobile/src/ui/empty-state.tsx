import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from './button';
import { FadeIn } from './fade-in';
import { Illustration, type SceneName } from './illustrations/illustration';
import type { Action } from './notice';
import { Text } from './text';
import { radii, spacing } from './tokens';

interface EmptyStateProps {
  scene: SceneName;
  title: string;
  message: string;
  action?: Action;
}

const MAX_PICTURE_SIZE = 230;

/** Centres itself in the spare height of a scrolling parent. */
export function EmptyState({ scene, title, message, action }: EmptyStateProps): ReactElement {
  const pictureSize = Math.min(MAX_PICTURE_SIZE, useWindowDimensions().height * 0.27);
  return (
    <FadeIn style={styles.container}>
      <Illustration
        scene={scene}
        style={[styles.picture, { width: pictureSize, height: pictureSize }]}
      />
      <Text variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  picture: { borderRadius: radii.pill, marginBottom: spacing.lg },
  action: { marginTop: spacing.lg },
});
