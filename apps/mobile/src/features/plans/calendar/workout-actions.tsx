import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';

import { getExerciseName } from '@fitness/domain/exercises';
import {
  canExcludeExercise,
  changeTrainingDay,
  type DayNumber,
  isPlanRun,
  listMoveTargets,
  setExerciseExcluded,
} from '@fitness/domain/plans';

import { useUpdatePlan } from '@/features/plans/plan-hooks';
import { formatUpcomingDay } from '@/features/plans/plan-text';
import type { ActivePlan, ScheduledWorkout } from '@/features/plans/read-plan';
import { useShowActionSheet } from '@/ui/action-sheet';
import { ListGroup, ListRow } from '@/ui/list-row';
import { navigateBack } from '@/ui/navigate-back';
import { useShowToast } from '@/ui/toast';

interface WorkoutActionsProps {
  activePlan: ActivePlan;
  scheduled: ScheduledWorkout;
}

export function WorkoutActions({ activePlan, scheduled }: WorkoutActionsProps) {
  const { plan, context, progress, today } = activePlan;
  const { workout, originalDay } = scheduled;
  const updatePlan = useUpdatePlan();
  const showActionSheet = useShowActionSheet();
  const showToast = useShowToast();
  const moveTargets = listMoveTargets(context, progress, scheduled, today);
  const steps = isPlanRun(workout) || plan.goal === 'rotation' ? [] : workout.steps;

  function changeDay(newDay: DayNumber | null) {
    if (!updatePlan((current) => changeTrainingDay(current, originalDay, newDay, today))) return;
    showToast(newDay === null ? 'Day skipped. Its workout comes next.' : 'Workout moved');
    navigateBack();
  }

  function showMoveTargets() {
    showActionSheet({
      title: 'Move to',
      actions: moveTargets.map((day) => ({
        label: formatUpcomingDay(day, today),
        icon: CalendarClock,
        onPress: () => changeDay(day),
      })),
    });
  }

  function excludeExercise(exerciseId: string, name: string) {
    if (!canExcludeExercise(plan, exerciseId))
      showToast(`${name} is the last of its kind in a workout`, 'error');
    else if (updatePlan((current) => setExerciseExcluded(current, exerciseId, true, new Date())))
      showToast(`${name} is left out of your plan`);
  }

  function showExercises() {
    const namesById = new Map(steps.map((step) => [step.exerciseId, getExerciseName(step)]));
    showActionSheet({
      title: 'Leave out of the plan',
      actions: [...namesById].map(([exerciseId, name]) => ({
        label: name,
        icon: Ban,
        onPress: () => excludeExercise(exerciseId, name),
      })),
    });
  }

  return (
    <ListGroup>
      <ListRow
        title="Move to another day"
        subtitle={
          moveTargets.length === 0 ? 'No other day of this week leaves enough rest' : undefined
        }
        icon={CalendarClock}
        onPress={moveTargets.length === 0 ? undefined : showMoveTargets}
      />
      <ListRow
        title="Skip this day"
        icon={CalendarX}
        trailing={false}
        onPress={() => changeDay(null)}
      />
      {steps.length > 0 && (
        <ListRow title="Leave out an exercise" icon={Ban} onPress={showExercises} />
      )}
    </ListGroup>
  );
}
