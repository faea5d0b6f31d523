import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';

import {
  changeTrainingDay,
  DAYS_PER_WEEK,
  getWeekStart,
  listSkippedDays,
} from '@fitness/domain/plans';

import { ExerciseTile } from '@/components/exercises';
import { getWorkoutPath, useUpdatePlan } from '@/features/plans/plan-hooks';
import {
  describePlanWorkout,
  formatUpcomingDay,
  formatWeekday,
  getPlanCoverExercise,
} from '@/features/plans/plan-text';
import type { ActivePlan } from '@/features/plans/read-plan';
import { Button } from '@/ui/button';
import { ListGroup, ListRow } from '@/ui/list-row';
import { SectionHeader } from '@/ui/section-header';
import { colors } from '@/ui/tokens';

/** The workouts of this week and the next, and the days of them that the user has skipped. */
export function UpcomingDays({ activePlan }: { activePlan: ActivePlan }) {
  const { plan, context, schedule, today } = activePlan;
  const updatePlan = useUpdatePlan();
  const weekStart = getWeekStart(today, context.firstWeekday);
  return (
    <>
      <SectionHeader title="Coming up" detail="Tap to move or skip" />
      <ListGroup>
        {schedule
          .filter(({ day }, index) => index === 0 || day < weekStart + 2 * DAYS_PER_WEEK)
          .map((scheduled) => (
            <ListRow
              key={scheduled.day}
              title={`${formatUpcomingDay(scheduled.day, today)}: ${scheduled.workout.name}`}
              subtitle={describePlanWorkout(scheduled.workout)}
              leading={
                <ExerciseTile exercise={getPlanCoverExercise(scheduled.workout)} size={44} />
              }
              onPress={() => router.push(getWorkoutPath(scheduled))}
            />
          ))}
        {listSkippedDays(plan)
          .filter((day) => day >= weekStart)
          .map((day) => {
            const dayName = day < today ? formatWeekday(day) : formatUpcomingDay(day, today);
            return (
              <ListRow
                key={`skipped-${day}`}
                title={`${dayName}: skipped`}
                icon={CalendarX}
                iconColor={colors.textMuted}
                trailing={
                  <Button
                    label="Undo"
                    accessibilityLabel={`Undo skipping ${dayName}`}
                    isCompact
                    onPress={() =>
                      updatePlan((current) => changeTrainingDay(current, day, day, today))
                    }
                  />
                }
              />
            );
          })}
      </ListGroup>
    </>
  );
}
