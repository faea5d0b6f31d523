import { router } from 'expo-router';

import { createExerciseReference, type ExerciseId } from '@fitness/domain/exercises';
import { type PlanGoal, planGoalSchema } from '@fitness/domain/plans';

import { ExerciseTile } from '@/components/exercises';
import { GOAL_TEXTS } from '@/features/plans/plan-text';
import { NavigationHeader, TitleHeader } from '@/ui/header';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { colors } from '@/ui/tokens';

const GOAL_PICTURES: Record<PlanGoal, { exerciseId: ExerciseId; color: string }> = {
  'first-push-up': { exerciseId: 'push-up', color: colors.accent },
  'first-pull-up': { exerciseId: 'pull-up', color: colors.accent },
  fitness: { exerciseId: 'lunge', color: colors.rest },
  strength: { exerciseId: 'shoulder-press', color: colors.game },
  conditioning: { exerciseId: 'jumping-jack', color: colors.heartRate },
  'first-5k': { exerciseId: 'run', color: colors.running },
  rotation: { exerciseId: 'deadlift', color: colors.text },
};

function GoalRow({ goal }: { goal: PlanGoal }) {
  const { exerciseId, color } = GOAL_PICTURES[goal];
  return (
    <ListRow
      title={GOAL_TEXTS[goal].title}
      subtitle={GOAL_TEXTS[goal].description}
      leading={
        <ExerciseTile exercise={createExerciseReference(exerciseId)} size={52} color={color} />
      }
      onPress={() => router.push(`/plan/edit?goal=${goal}`)}
    />
  );
}

export function GoalScreen() {
  return (
    <Screen header={<NavigationHeader title="Get a plan" />}>
      <TitleHeader overline="Step 1 of 2" title="What is your goal?" />
      <ListGroup>
        {planGoalSchema.exclude(['rotation']).options.map((goal) => (
          <GoalRow key={goal} goal={goal} />
        ))}
      </ListGroup>
      <SectionHeader title="Already have a routine?" />
      <ListGroup>
        <GoalRow goal="rotation" />
      </ListGroup>
    </Screen>
  );
}
