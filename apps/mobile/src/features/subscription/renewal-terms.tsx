import type { PlanId } from '@cbt/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const links = [
  { label: 'Terms', path: '/terms' },
  { label: 'Privacy', path: '/privacy' },
];

const textProps = {
  variant: 'footnote',
  color: 'textSecondary',
  align: 'center',
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
} as const;

export function RenewalTerms({ planId }: { planId: PlanId }): ReactElement {
  return (
    <Column>
      <Text {...textProps}>{`Renews ${planId} until you cancel in your store.`}</Text>
      <Row justify="center" style={styles.links}>
        {links.map(({ label, path }) => (
          <Touchable
            key={path}
            role="link"
            onPress={() => router.navigate(path)}
            style={styles.link}
          >
            <Text {...textProps} style={styles.linkText}>
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The touch targets overlap the text above and the padding below, which keeps the footer short.
  links: { marginVertical: -spacing.sm },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
  linkText: { textDecorationLine: 'underline' },
});
