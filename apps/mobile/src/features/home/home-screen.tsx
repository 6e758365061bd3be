import { isReturningUser } from '@cbt/core';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { HomeHeader } from './home-header';
import { PanicHelpCard } from './panic-help-card';
import { QuickActions } from './quick-actions';
import { Recommendations } from './recommendations';
import { SectionHeader } from './section-header';
import { WeekCard } from './week-card';
import { useToday } from '../../services/use-clock';
import { useSettings } from '../../storage/settings';
import { Screen } from '../../ui/screen';
import { CheckInCard } from '../check-in/check-in-card';
import { CurrentPlanCard } from '../plans/current-plan-card';
import { CurrentProgrammeCard } from '../programmes/current-programme-card';
import { useActivity } from '../progress/use-activity';

export function HomeScreen(): ReactElement {
  const today = useToday();
  const { hideStreak } = useSettings();
  const activity = useActivity();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen scrollRef={scrollRef}>
      <HomeHeader
        today={today}
        streakDayCount={hideStreak ? undefined : activity.data?.streakDayCount}
        isReturning={isReturningUser(activity.data?.lastUseDate, today)}
      />
      <PanicHelpCard />
      <QuickActions />
      <CheckInCard />
      <SectionHeader title="Today’s step" linkLabel="See all programmes" linkPath="/programmes" />
      <CurrentProgrammeCard />
      <CurrentPlanCard />
      <SectionHeader title="For you today" linkLabel="See all exercises" linkPath="/exercises" />
      <Recommendations />
      <WeekCard today={today} activity={activity} />
    </Screen>
  );
}
