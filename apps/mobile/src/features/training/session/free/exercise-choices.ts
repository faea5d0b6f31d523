import {
  createExerciseReference,
  type ExerciseReference,
  getExercise,
  listVariantsByUse,
  type ExerciseId,
} from '@fitness/domain/exercises';
import type { SessionSet } from '@fitness/domain/session-engine';
import type { CountedExerciseId } from '@fitness/pose/counting';

import type { LocalStore } from '@/data/store/local-store';

const RECENT_SESSION_COUNT = 30;

/** Movements that one camera cannot distinguish from the recognized one, or only unreliably. */
const SIMILAR_EXERCISE_IDS: Partial<Record<CountedExerciseId, readonly ExerciseId[]>> = {
  squat: ['jump-squat', 'lunge'],
  lunge: ['step-up', 'squat'],
  'push-up': ['knee-push-up'],
  'sit-up': ['crunch'],
  crunch: ['sit-up', 'bicycle-crunch'],
  'glute-bridge': ['hip-thrust'],
  'romanian-deadlift': ['deadlift'],
  'hanging-knee-raise': ['hanging-leg-raise'],
  'dumbbell-row': ['barbell-row'],
  'shoulder-press': ['lat-pulldown'],
  'lateral-raise': ['front-raise'],
  'front-raise': ['lateral-raise'],
  'bicep-curl': ['triceps-pushdown'],
};

export function listRecentSets(store: LocalStore): ExerciseReference[] {
  return store.sessions
    .listRecentSessions(RECENT_SESSION_COUNT)
    .flatMap((session) => session.stepResults.filter((result) => result.repCount > 0));
}

/** Returns the variant of a movement that this session had last, or else the user's usual one. */
export function chooseVariant(
  movementId: CountedExerciseId,
  sessionSets: readonly SessionSet[],
  recentSets: readonly ExerciseReference[],
): ExerciseReference {
  const lastSet = sessionSets
    .filter((set) => getExercise(set.step).poseModelKey === movementId)
    .at(-1);
  const [usualVariant] = listVariantsByUse(movementId, recentSets);
  return createExerciseReference(lastSet?.step.exerciseId ?? usualVariant?.id ?? movementId);
}

/** Lists corrections of `reference`: variants in use, similar movements, other variants. */
export function listAlternatives(
  reference: ExerciseReference,
  recentSets: readonly ExerciseReference[],
): ExerciseReference[] {
  const { poseModelKey } = getExercise(reference);
  if (poseModelKey === null) return [];
  const variantIds = listVariantsByUse(poseModelKey, recentSets).map(({ id }) => id);
  const usedIds = variantIds.filter(
    (id) => id === poseModelKey || recentSets.some((set) => set.exerciseId === id),
  );
  return [...new Set([...usedIds, ...(SIMILAR_EXERCISE_IDS[poseModelKey] ?? []), ...variantIds])]
    .filter((id) => id !== reference.exerciseId)
    .map(createExerciseReference);
}
