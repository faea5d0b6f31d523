import Ban from 'lucide-react-native/icons/ban';

import { getExerciseName } from '@fitness/domain/exercises';
import { canExcludeExercise, setExerciseExcluded, type TrainingPlan } from '@fitness/domain/plans';
import type { Step } from '@fitness/domain/workouts';

import { useUpdatePlan } from '@/features/plans/plan-hooks';
import { useShowActionSheet } from '@/ui/action-sheet';
import { ListGroup, ListRow } from '@/ui/list-row';
import { useShowToast } from '@/ui/toast';

export function ExcludeExerciseRow({ plan, steps }: { plan: TrainingPlan; steps: Step[] }) {
  const updatePlan = useUpdatePlan();
  const showActionSheet = useShowActionSheet();
  const showToast = useShowToast();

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
        title="Leave out an exercise"
        subtitle="If it hurts, or you have no room for it"
        icon={Ban}
        onPress={showExercises}
      />
    </ListGroup>
  );
}
