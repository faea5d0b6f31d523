import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import { useCallback, useMemo } from 'react';

import { suggestWorkout } from '@fitness/domain/suggestions';

import { SyncNotices } from '@/components/sync';
import { useAccount } from '@/data/account/account-context';
import { useLocalQuery, useProfile } from '@/data/hooks';
import { useIsHistoryDownloading } from '@/data/sync/sync-hooks';
import { useJoinedCompetitions } from '@/features/competitions';
import { ResumeBubbleCard, ResumeOutdoorCard, ResumeSessionCard } from '@/features/training';
import { IconButton } from '@/ui/button';
import { formatDate, formatLongDate } from '@/ui/format';
import { TitleHeader } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { useIsNarrowWindow } from '@/ui/use-is-narrow-window';
import { useNow } from '@/utilities/use-now';
import { FirstWorkoutCard } from './first-workout-card';
import { QuickActions } from './quick-actions';
import { readHomeData } from './read-home-data';
import { StreakChip } from './streak-chip';
import { SuggestionCard } from './suggestion-card';
import { UpcomingSections } from './upcoming-sections';
import { WeekSummaryCard } from './week-summary-card';

export function HomeScreen() {
  const { sync, queryClient } = useAccount();
  const { firstWeekday, fitnessLevel } = useProfile();
  const now = useNow();
  const isNarrow = useIsNarrowWindow();
  const joinedCompetitions = useJoinedCompetitions();
  const data = useLocalQuery(
    ['sessions', 'workouts'],
    useCallback((store) => readHomeData(store, firstWeekday, now), [firstWeekday, now]),
  );
  const suggestion = useMemo(
    () => suggestWorkout({ ...data, fitnessLevel, joinedCompetitions, nowMs: now.getTime() }),
    [data, fitnessLevel, joinedCompetitions, now],
  );
  const isHistoryDownloading = useIsHistoryDownloading();
  const isNewAccount =
    !isHistoryDownloading && data.ownWorkouts.length === 0 && data.recentSessions.length === 0;

  const header = (
    <TitleHeader overline={isNarrow ? formatDate(now) : formatLongDate(now)} title="Today">
      {data.streakWeekCount > 0 && <StreakChip weekCount={data.streakWeekCount} />}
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
          <FirstWorkoutCard starter={suggestion?.workout} />
          <QuickActions />
        </>
      ) : (
        <>
          {suggestion && <SuggestionCard suggestion={suggestion} />}
          <QuickActions />
          <WeekSummaryCard data={data} now={now} />
          <UpcomingSections competitions={joinedCompetitions} />
        </>
      )}
    </Screen>
  );
}
