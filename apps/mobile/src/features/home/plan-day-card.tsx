import { router } from 'expo-router';

import { getExercise } from '@fitness/domain/exercises';
import { isPlanRun } from '@fitness/domain/plans';

import { ExerciseIllustration, ExerciseTile, MuscleMap } from '@/components/exercises';
import { useProfile } from '@/data/hooks';
import {
  type ActivePlan,
  describeNews,
  describePlanWeek,
  describePlanWorkout,
  formatUpcomingDay,
  getPlanCoverExercise,
  getWorkoutPath,
  type ScheduledWorkout,
  useStartScheduledWorkout,
} from '@/features/plans';
import { ListGroup, ListRow } from '@/ui/list-row';
import { colors } from '@/ui/tokens';
import { HeroCard } from './hero-card';
import { RestCard } from './rest-card';

const FIGURE_HEIGHT_RATIO = 1.2;

function renderPicture({ workout }: ScheduledWorkout, size: number) {
  if (isPlanRun(workout))
    return (
      <ExerciseIllustration
        exercise={getPlanCoverExercise(workout)}
        size={size}
        color={colors.textOnColor}
      />
    );
  const muscles = workout.steps.flatMap((step) =>
    step.isWarmUp ? [] : getExercise(step).primaryMuscles,
  );
  const setCounts = Object.fromEntries(muscles.map((muscle) => [muscle, 1]));
  return <MuscleMap setCounts={setCounts} height={size * FIGURE_HEIGHT_RATIO} isOnAccent />;
}

interface PlanDayCardProps {
  activePlan: ActivePlan;
  /** Any session counts, also one outside the plan. */
  hasTrainedToday: boolean;
}

/** The plan's workout for today, or else the next one. */
export function PlanDayCard({ activePlan, hasTrainedToday }: PlanDayCardProps) {
  const { weightUnit } = useProfile();
  const startWorkout = useStartScheduledWorkout();
  const { schedule, progress, today } = activePlan;
  const [next] = schedule;

  if (next?.day === today && !hasTrainedToday) {
    return (
      <HeroCard
        overline={describePlanWeek(activePlan, next.weekIndex)}
        name={next.workout.name}
        summary={describePlanWorkout(next.workout)}
        note={describeNews(activePlan, next, weightUnit)}
        renderPicture={(size) => renderPicture(next, size)}
        startLabel={isPlanRun(next.workout) ? 'Start run' : undefined}
        onOpen={() => router.push(getWorkoutPath(next))}
        onStart={() => startWorkout(activePlan, next)}
      />
    );
  }
  return (
    <RestCard
      overline={describePlanWeek(activePlan, progress.weekIndex)}
      hasTrained={hasTrainedToday}
    >
      <ListGroup isOnSurface>
        {next ? (
          <ListRow
            title={`${next.day === today ? 'Still open' : formatUpcomingDay(next.day, today)}: ${next.workout.name}`}
            subtitle={describePlanWorkout(next.workout)}
            leading={<ExerciseTile exercise={getPlanCoverExercise(next.workout)} size={44} />}
            onPress={() => router.push(getWorkoutPath(next))}
          />
        ) : (
          <ListRow
            title="Nothing is scheduled"
            subtitle="Check your plan"
            onPress={() => router.push('/plan')}
          />
        )}
      </ListGroup>
    </RestCard>
  );
}
