import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import { useCallback, useEffect, useMemo } from 'react';

import { getLocalDate, hasTrainedOn } from '@fitness/domain/plans';
import { suggestOutdoorSession, suggestWorkout } from '@fitness/domain/suggestions';

import { SyncNotices } from '@/components/sync';
import { useAccount } from '@/data/account/account-context';
import { useLocalQuery, useProfile, useSetting } from '@/data/hooks';
import { useIsHistoryDownloading } from '@/data/sync/sync-hooks';
import { PLAN_REQUEST_SETTING } from '@/features/account';
import { useJoinedCompetitions } from '@/features/competitions';
import { InboxButton } from '@/features/notifications';
import { useActivePlan, useToday } from '@/features/plans';
import { ResumeBubbleCard, ResumeOutdoorCard, ResumeSessionCard } from '@/features/training';
import { IconButton } from '@/ui/button';
import { formatDate, formatLongDate } from '@/ui/format';
import { TitleHeader } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { useIsNarrowWindow } from '@/ui/use-is-narrow-window';
import { useNow } from '@/utilities/use-now';
import { FirstWorkoutCard } from './first-workout-card';
import { GetPlanCard } from './get-plan-card';
import { GoalProgressCard } from './goal-progress-card';
import { OutdoorSuggestionCard } from './outdoor-suggestion-card';
import { PlanDayCard } from './plan-day-card';
import { QuickActions } from './quick-actions';
import { readHomeData } from './read-home-data';
import { RestCard } from './rest-card';
import { StreakChip } from './streak-chip';
import { SuggestionCard } from './suggestion-card';
import { UpcomingSections } from './upcoming-sections';
import { WeekSummaryCard } from './week-summary-card';

/** Opens the plan's questions once, for a user who asked for them during onboarding. */
function useRequestedPlanSetup(): void {
  const [isRequested, setIsRequested] = useSetting(PLAN_REQUEST_SETTING);
  useEffect(() => {
    if (!isRequested) return;
    setIsRequested(false);
    router.push('/plan/goal');
  }, [isRequested, setIsRequested]);
}

export function HomeScreen() {
  const { sync, queryClient } = useAccount();
  const { firstWeekday, fitnessLevel, starterLevelScales } = useProfile();
  const now = useNow();
  const today = useToday();
  const activePlan = useActivePlan();
  useRequestedPlanSetup();
  const isNarrow = useIsNarrowWindow();
  const joinedCompetitions = useJoinedCompetitions();
  const data = useLocalQuery(
    ['sessions', 'workouts'],
    useCallback(
      (store) => readHomeData(store, firstWeekday, getLocalDate(today)),
      [firstWeekday, today],
    ),
  );
  const suggestion = useMemo(
    () =>
      suggestWorkout({
        ...data,
        fitnessLevel,
        starterLevelScales,
        joinedCompetitions,
        nowMs: now.getTime(),
      }),
    [data, fitnessLevel, starterLevelScales, joinedCompetitions, now],
  );
  const isHistoryDownloading = useIsHistoryDownloading();
  const isNewAccount =
    !isHistoryDownloading &&
    !activePlan &&
    data.ownWorkouts.length === 0 &&
    data.recentSessions.length === 0;
  const hasTrainedToday = hasTrainedOn(today, data.recentSessions);

  function renderToday() {
    if (activePlan)
      return <PlanDayCard activePlan={activePlan} hasTrainedToday={hasTrainedToday} />;
    if (hasTrainedToday) return <RestCard overline="You have trained" hasTrained />;
    const outdoorSession = suggestOutdoorSession(data.recentSessions);
    if (outdoorSession) return <OutdoorSuggestionCard lastSession={outdoorSession} />;
    return suggestion && <SuggestionCard suggestion={suggestion} />;
  }

  const hasStreak = data.streakWeekCount > 0;
  const header = (
    <TitleHeader
      overline={(isNarrow || hasStreak ? formatDate : formatLongDate)(getLocalDate(today))}
      title="Today"
    >
      {hasStreak && <StreakChip weekCount={data.streakWeekCount} />}
      <InboxButton />
      <IconButton label="Profile" icon={User} onPress={() => router.push('/profile')} />
    </TitleHeader>
  );
  return (
    <Screen
      header={header}
      onRefresh={() => Promise.all([sync.syncNow(), queryClient.invalidateQueries()])}
    >
      <SyncNotices />
      <ResumeSessionCard />
      <ResumeOutdoorCard />
      <ResumeBubbleCard />
      {isNewAccount ? (
        <>
          <UpcomingSections competitions={joinedCompetitions} />
          <GetPlanCard hasPicture />
          <FirstWorkoutCard starter={suggestion?.workout} />
          <QuickActions />
        </>
      ) : (
        <>
          {renderToday()}
          <QuickActions />
          <WeekSummaryCard data={data} activePlan={activePlan} today={today} />
          <GoalProgressCard activePlan={activePlan} />
          <UpcomingSections competitions={joinedCompetitions} />
          {!activePlan && <GetPlanCard />}
        </>
      )}
    </Screen>
  );
}
