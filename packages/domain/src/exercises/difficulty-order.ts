import { findExercise, type CatalogueExercise, type ExerciseId } from './catalogue/exercises';

/** The bodyweight variants of six basic exercises, each list from the easiest to the hardest. */
export const DIFFICULTY_ORDERS = {
  'push-up': [
    'wall-push-up',
    'incline-push-up',
    'knee-push-up',
    'push-up',
    'diamond-push-up',
    'decline-push-up',
  ],
  squat: [
    'supported-squat',
    'chair-squat',
    'squat',
    'jump-squat',
    'box-pistol-squat',
    'pistol-squat',
  ],
  lunge: [
    'supported-split-squat',
    'static-split-squat',
    'reverse-lunge',
    'lunge',
    'split-squat',
    'jump-lunge',
  ],
  'pull-up': [
    'scapular-pull-up',
    'negative-pull-up',
    'band-assisted-pull-up',
    'chin-up',
    'pull-up',
    'wide-pull-up',
  ],
  plank: ['incline-plank', 'knee-plank', 'plank', 'single-leg-plank', 'extended-plank'],
  burpee: ['incline-burpee', 'step-back-burpee', 'burpee', 'push-up-burpee'],
} satisfies Partial<Record<ExerciseId, readonly ExerciseId[]>>;

type ExercisePredicate = (exercise: CatalogueExercise) => boolean;

/** Returns the variants among which `exerciseId` is ordered, easiest first, or an empty list. */
export function listVariantsByDifficulty(exerciseId: string): CatalogueExercise[] {
  const orders: readonly string[][] = Object.values(DIFFICULTY_ORDERS);
  const ids = orders.find((order) => order.includes(exerciseId)) ?? [];
  return ids.flatMap((id) => findExercise(id) ?? []);
}

function findNextVariant(
  variants: CatalogueExercise[],
  exerciseId: string,
  isAllowed: ExercisePredicate,
) {
  const index = variants.findIndex(({ id }) => id === exerciseId);
  return variants.slice(index + 1).find(isAllowed) ?? null;
}

/** Returns the nearest easier variant that passes `isAllowed`, or null. */
export function findEasierVariant(
  exerciseId: string,
  isAllowed: ExercisePredicate = () => true,
): CatalogueExercise | null {
  return findNextVariant(listVariantsByDifficulty(exerciseId).reverse(), exerciseId, isAllowed);
}

/** Returns the nearest harder variant that passes `isAllowed`, or null. */
export function findHarderVariant(
  exerciseId: string,
  isAllowed: ExercisePredicate = () => true,
): CatalogueExercise | null {
  return findNextVariant(listVariantsByDifficulty(exerciseId), exerciseId, isAllowed);
}
