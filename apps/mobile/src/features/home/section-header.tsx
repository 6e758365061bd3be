import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/button';
import { layoutStyles, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

interface SectionHeaderProps {
  title: string;
  /** The accessible name of the "See all" button. */
  linkLabel: string;
  linkPath: string;
}

export function SectionHeader({ title, linkLabel, linkPath }: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between" style={styles.row}>
      <Text variant="heading" style={layoutStyles.shrink}>
        {title}
      </Text>
      <Button
        label="See all"
        aria-label={linkLabel}
        variant="plain"
        size="compact"
        onPress={() => router.navigate(linkPath)}
        style={styles.link}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: -spacing.sm },
  link: { marginRight: -spacing.md },
});
