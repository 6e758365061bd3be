import { calculateSavingPercent, formatMonthlyEquivalent, type PlanId } from '@cbt/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SubscriptionPlan } from '../../services/subscription-service';
import { TouchableCard } from '../../ui/card';
import { Column, layoutStyles, Row } from '../../ui/layout';
import { SelectionMark } from '../../ui/selection-mark';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

interface PlanOptionProps {
  plan: SubscriptionPlan;
  /** The price with which a yearly plan is compared. */
  monthlyPrice: number | undefined;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export const PLAN_OPTION_HEIGHT = 76;

const planLabels: Record<PlanId, { title: string; period: string }> = {
  yearly: { title: 'Yearly', period: 'year' },
  monthly: { title: 'Monthly', period: 'month' },
};

export function PlanOption({
  plan,
  monthlyPrice = 0,
  isSelected,
  ...props
}: PlanOptionProps): ReactElement {
  const colors = useColors();
  const { title, period } = planLabels[plan.id];
  const savingPercent = plan.id === 'yearly' ? calculateSavingPercent(plan.price, monthlyPrice) : 0;
  const savingLabel = savingPercent > 0 ? `Save ${savingPercent}%` : undefined;
  const labelParts = [title, `${plan.displayPrice} a ${period}`, savingLabel];
  return (
    <TouchableCard
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      haptic="selection"
      style={[styles.card, { borderColor: isSelected ? colors.primary : colors.border }]}
      {...props}
    >
      <SelectionMark isSelected={isSelected} />
      <Row fill wrap gap="xs" justify="space-between">
        <Column style={layoutStyles.shrink}>
          <Row wrap gap="sm">
            <Text variant="bodyStrong">{title}</Text>
            {savingLabel && <Tag label={savingLabel} tone="amber" />}
          </Row>
          <Text variant="caption" color="textSecondary">
            {savingLabel
              ? `${formatMonthlyEquivalent(plan.price, plan.currency)} a month`
              : `Billed every ${period}`}
          </Text>
        </Column>
        <Text variant="figure">{plan.displayPrice}</Text>
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: PLAN_OPTION_HEIGHT,
    padding: spacing.md,
    borderWidth: 2,
  },
});
