import { router } from 'expo-router';

import type { ExerciseReference } from '@fitness/domain/exercises';

/** Opens the page with an exercise's instructions, history and records. */
export function openExercisePage({ exerciseId, customName }: ExerciseReference): void {
  router.push({ pathname: '/exercise', params: { exerciseId, ...(customName && { customName }) } });
}
