import { useLocalSearchParams } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { isPlanRun } from '@fitness/domain/plans';

import { useProfile } from '@/data/hooks';
import {
  canStartToday,
  useActivePlan,
  useStartScheduledWorkout,
} from '@/features/plans/plan-hooks';
import {
  describeNews,
  describePlanWeek,
  describePlanWorkout,
  formatUpcomingDay,
} from '@/features/plans/plan-text';
import { IntervalsCard } from '@/features/training';
import { StepList } from '@/features/workouts';
import { Button } from '@/ui/button';
import { NavigationHeader, TitleHeader } from '@/ui/header';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';
import { DayActions } from './day-actions';
import { ExcludeExerciseRow } from './exclude-exercise-row';
import { PlanScreen } from './plan-screen';

/** Shows the training day whose `originalDay` is the parameter `day`, or else the next one. */
export function PlanWorkoutScreen() {
  const { day } = useLocalSearchParams();
  const { weightUnit } = useProfile();
  const activePlan = useActivePlan();
  const startWorkout = useStartScheduledWorkout();
  const schedule = activePlan?.schedule ?? [];
  const scheduled = schedule.find(({ originalDay }) => originalDay === Number(day)) ?? schedule[0];
  if (!activePlan || !scheduled) return <PlanScreen />;

  const { workout } = scheduled;
  const isToday = scheduled.day === activePlan.today;
  const news = describeNews(activePlan, scheduled, weightUnit);
  return (
    <Screen
      header={<NavigationHeader title={formatUpcomingDay(scheduled.day, activePlan.today)} />}
      footer={
        canStartToday(activePlan, scheduled) && (
          <Button
            label={isToday ? 'Start workout' : 'Do it today instead'}
            icon={Play}
            variant={isToday ? 'accent' : 'secondary'}
            onPress={() => startWorkout(activePlan, scheduled)}
          />
        )
      }
    >
      <TitleHeader
        overline={describePlanWeek(activePlan, scheduled.weekIndex)}
        title={workout.name}
      />
      <Text variant="bodyStrong">{describePlanWorkout(workout)}</Text>
      {news !== null && <Notice message={news} icon={Sparkles} color={colors.accent} />}
      <DayActions activePlan={activePlan} scheduled={scheduled} />
      {isPlanRun(workout) ? (
        <IntervalsCard intervals={workout.intervals} />
      ) : (
        <>
          <StepList definition={workout} levelScale={workout.levelScale} />
          {activePlan.plan.goal !== 'rotation' && (
            <ExcludeExerciseRow plan={activePlan.plan} steps={workout.steps} />
          )}
        </>
      )}
    </Screen>
  );
}
