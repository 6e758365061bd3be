import {
  formatCount,
  getGreeting,
  isReturningUser,
  parseLocalDate,
  type LocalDate,
} from '@cbt/core';
import { format } from 'date-fns/format';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useClockValue } from '../../services/use-clock';
import { FadeIn } from '../../ui/fade-in';
import { Icon } from '../../ui/icon';
import { Column, layoutStyles, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../ui/tokens';

interface HomeHeaderProps {
  today: LocalDate;
  /** `undefined` hides the streak. */
  streakDayCount: number | undefined;
  lastUseDate: LocalDate | undefined;
}

const BADGE_HEIGHT = 34;

function StreakBadge({ dayCount }: { dayCount: number }): ReactElement {
  const colors = useColors();
  const label = dayCount > 0 ? formatCount(dayCount, 'day') : 'Fresh start';
  return (
    <FadeIn
      accessible
      role="img"
      aria-label={`Streak: ${label}`}
      style={[styles.badge, { backgroundColor: colors.amberContainer }]}
    >
      <Icon icon={Sprout} color="amber" size={18} />
      <Text variant="captionStrong" color="amber" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </FadeIn>
  );
}

/** Stays true for the day, so that a check-in does not remove a line and move the whole screen. */
function useIsReturning(lastUseDate: LocalDate | undefined, today: LocalDate): boolean {
  const [returnDate, setReturnDate] = useState<LocalDate>();
  if (returnDate !== today && isReturningUser(lastUseDate, today)) setReturnDate(today);
  return returnDate === today;
}

export function HomeHeader({ today, streakDayCount, lastUseDate }: HomeHeaderProps): ReactElement {
  const isReturning = useIsReturning(lastUseDate, today);
  const greeting = useClockValue(getGreeting);
  return (
    <Column style={styles.header}>
      <Row gap="sm" align="flex-end" justify="space-between" style={styles.dateRow}>
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={layoutStyles.shrink}
        >
          {format(parseLocalDate(today), 'EEEE d\u00a0MMMM')}
        </Text>
        {streakDayCount !== undefined && <StreakBadge dayCount={streakDayCount} />}
      </Row>
      <Text variant="title">{isReturning ? 'Welcome back' : greeting}</Text>
      {isReturning && (
        <Text color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          Nothing to catch up on.
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, marginBottom: 2 },
  dateRow: { minHeight: BADGE_HEIGHT },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: BADGE_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
