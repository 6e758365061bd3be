import {
  addLocalDays,
  DAYS_PER_WEEK,
  getWeekStart,
  parseLocalDate,
  type LocalDate,
} from '@cbt/core';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { DayMarker } from '../../components/day-marker';
import { LoadFailureNotice } from '../../components/load-failure-notice';
import type { Activity } from '../../storage/activity';
import type { QueryResult } from '../../storage/use-storage-query';
import { TouchableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, layoutStyles, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE } from '../../ui/tokens';

interface WeekCardProps {
  today: LocalDate;
  activity: QueryResult<Activity>;
}

interface WeekDay {
  name: string;
  isActive: boolean;
  isToday: boolean;
}

const INVITATION = 'Any exercise or journal entry ticks off a day.';

function listWeekDays(today: LocalDate, activeDates: LocalDate[]): WeekDay[] {
  const weekStart = getWeekStart(today);
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const localDate = addLocalDays(weekStart, dayIndex);
    return {
      name: format(parseLocalDate(localDate), 'EEEE'),
      isActive: activeDates.includes(localDate),
      isToday: localDate === today,
    };
  });
}

function DayColumn({ name, isActive, isToday }: WeekDay): ReactElement {
  return (
    <Column align="center" gap="xs">
      <DayMarker isDone={isActive} isCurrent={isToday} />
      <Text
        variant={isToday ? 'label' : 'footnote'}
        color={isToday ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {name.charAt(0)}
      </Text>
    </Column>
  );
}

export function WeekCard({ today, activity }: WeekCardProps): ReactElement {
  if (activity.status === 'failed')
    return <LoadFailureNotice title="Your week didn’t load" onRetry={activity.retry} />;

  const days = listWeekDays(today, activity.data?.activeWeekDates ?? []);
  const activeDayNames = days.filter(({ isActive }) => isActive).map(({ name }) => name);
  const isEmpty = activeDayNames.length === 0;
  const summary = isEmpty ? INVITATION : `You practised on ${activeDayNames.join(', ')}.`;
  return (
    <TouchableCard
      aria-label={`Your week. ${summary} Progress`}
      onPress={() => router.navigate('/progress')}
    >
      <Row gap="xs">
        <Text variant="bodyStrong" style={layoutStyles.fill}>
          Your week
        </Text>
        <Text variant="captionStrong" color="primary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          Progress
        </Text>
        <Icon icon={ChevronRight} color="primary" size={18} />
      </Row>
      <Row justify="space-between">
        {days.map((day) => (
          <DayColumn key={day.name} {...day} />
        ))}
      </Row>
      {activity.data && isEmpty && (
        <Text variant="caption" color="textSecondary">
          {INVITATION}
        </Text>
      )}
    </TouchableCard>
  );
}
