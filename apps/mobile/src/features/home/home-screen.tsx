import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { HomeHeader } from './home-header';
import { PanicHelpCard } from './panic-help-card';
import { QuickActions } from './quick-actions';
import { Recommendations } from './recommendations';
import { SectionHeader } from './section-header';
import { UnfinishedSessionCard } from './unfinished-session-card';
import { WeekCard } from './week-card';
import { useToday } from '../../services/use-clock';
import { useReduceMotion } from '../../services/use-device-state';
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
  const reduceMotion = useReduceMotion();
  const windowHeight = useWindowDimensions().height;
  const checkInOffset = useRef(0);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollRef);

  /** On a short screen the reply to a check-in, which can offer help, would appear out of view. */
  function revealCheckInReply(): void {
    const y = checkInOffset.current;
    if (y > windowHeight / 2) scrollRef.current?.scrollTo({ y, animated: !reduceMotion });
  }

  return (
    <Screen scrollRef={scrollRef}>
      <HomeHeader
        today={today}
        streakDayCount={hideStreak ? undefined : activity.data?.streakDayCount}
        lastUseDate={activity.data?.lastUseDate}
      />
      <PanicHelpCard />
      <QuickActions />
      <UnfinishedSessionCard />
      <View onLayout={(event) => (checkInOffset.current = event.nativeEvent.layout.y)}>
        <CheckInCard onMoodSelect={revealCheckInReply} />
      </View>
      <SectionHeader title="Today’s step" linkLabel="See all programmes" linkPath="/programmes" />
      <CurrentProgrammeCard />
      <CurrentPlanCard />
      <SectionHeader title="For you today" linkLabel="See all exercises" linkPath="/exercises" />
      <Recommendations />
      <WeekCard today={today} activity={activity} />
    </Screen>
  );
}
