import { freeQuotaLimits, type QuotaKind } from '@cbt/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAiQuota } from '../../components/use-ai-quota';
import { Column, Row } from '../../ui/layout';
import { ListGroup } from '../../ui/list-group';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

interface AllowanceMeterProps {
  kind: QuotaKind;
  title: string;
  resetText: string;
}

function AllowanceMeter({ kind, title, resetText }: AllowanceMeterProps): ReactElement {
  const colors = useColors();
  const limit = freeQuotaLimits[kind];
  const { remainingCount = limit } = useAiQuota(kind);
  const segmentColors = Array.from({ length: limit }, (_, index) =>
    index < remainingCount ? colors.primary : colors.border,
  );
  return (
    <Column accessible gap="sm" style={styles.meter}>
      <Row wrap gap="xs" justify="space-between">
        <Text>{title}</Text>
        <Text variant="captionStrong">{`${remainingCount} of ${limit} left`}</Text>
      </Row>
      <Row gap="xs">
        {segmentColors.map((backgroundColor, index) => (
          <View key={index} style={[styles.segment, { backgroundColor }]} />
        ))}
      </Row>
      <Text variant="footnote" color="textSecondary">
        {resetText}
      </Text>
    </Column>
  );
}

export function FreeAllowance(): ReactElement {
  return (
    <ListGroup title="Your free allowance">
      <AllowanceMeter kind="message" title="AI messages" resetText="Refills at midnight" />
      <AllowanceMeter kind="analysis" title="AI analysis" resetText="Refills on Monday" />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  meter: { paddingVertical: spacing.md },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
});
