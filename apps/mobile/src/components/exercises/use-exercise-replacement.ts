import { useEffect, useEffectEvent } from 'react';

import {
  type ExerciseReference,
  getExerciseKey,
  replaceExerciseReferences,
} from '@fitness/domain/exercises';

import { useAccount } from '@/data/account/account-context';
import type { ExerciseReplacement } from '@/data/store/saved-exercises';

/**
 * Keeps a draft current when the user edits one of their own exercises. If that affects any of
 * `items`, `onReplace` receives a function that applies the edit to a list of them.
 */
export function useExerciseReplacement<Item extends ExerciseReference>(
  items: readonly Item[],
  onReplace: (replaceIn: (items: readonly Item[]) => Item[]) => void,
): void {
  const { store } = useAccount();
  const handleReplacement = useEffectEvent(({ exerciseKeys, reference }: ExerciseReplacement) => {
    if (items.some((item) => exerciseKeys.includes(getExerciseKey(item))))
      onReplace((list) => replaceExerciseReferences(list, exerciseKeys, reference));
  });
  useEffect(
    () => store.exercises.subscribeToReplacements((replacement) => handleReplacement(replacement)),
    [store],
  );
}
