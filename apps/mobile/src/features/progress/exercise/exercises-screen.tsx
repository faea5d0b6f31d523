import { ExerciseList, openExercisePage } from '@/components/exercises';
import { NavigationHeader } from '@/ui/header';
import { ScreenFrame } from '@/ui/screen';

export function ExercisesScreen() {
  return (
    <ScreenFrame header={<NavigationHeader title="Exercises" />}>
      <ExerciseList isCustomAllowed onSelect={openExercisePage} />
    </ScreenFrame>
  );
}
