import { clampToRange } from '../../common/numbers';
import { DIFFICULTY_ORDERS, listVariantsByDifficulty } from '../../exercises/difficulty-order';
import type { Exercise } from '../../exercises/exercise';
import type { PlanContext, PlanProgress } from '../progress/progress';
import { getPrescription } from '../workouts/prescription';
import type { Track } from '../workouts/tracks';
import type { VariantChoices } from './choices';

/** The way from the easiest variant to the basic exercise. */
export interface VariantPath {
  /** Easiest first. The last is the basic exercise. */
  variants: Exercise[];
  index: number;
  /** The progress within the variant at `index`, from 0 to 1. */
  fraction: number;
}

/** Returns the variants of `exerciseId` up to its basic exercise, or an empty list. */
export function listPathVariants(exerciseId: string): Exercise[] {
  const variants = listVariantsByDifficulty(exerciseId);
  return variants.slice(0, variants.findIndex(({ id }) => id in DIFFICULTY_ORDERS) + 1);
}

function getTrackPath(track: Track, progress: PlanProgress): VariantPath {
  const { exercise, target } = getPrescription(progress.prescriptions, track);
  const variants = listPathVariants(exercise.id).filter(({ id }) =>
    track.exercises.some((allowed) => allowed.id === id),
  );
  const index = variants.findIndex(({ id }) => id === exercise.id);
  if (index === -1) return { variants, index: variants.length - 1, fraction: 1 };
  const { entry, max, step } = track.range;
  const fraction = clampToRange((target - entry + step) / (max - entry + 2 * step), {
    min: 0,
    max: 1,
  });
  return { variants, index, fraction };
}

/** Returns the path of the plan's goal, or else the first on which the user is still under way. */
export function findPlanPath(
  { plan, tracks }: PlanContext,
  progress: PlanProgress,
): VariantPath | null {
  const paths = tracks
    .map((track) => getTrackPath(track, progress))
    .filter(({ variants }) => (variants.at(-1)?.id ?? '') in DIFFICULTY_ORDERS);
  return (
    paths.find(({ variants }) => plan.goal === `first-${variants.at(-1)?.id}`) ??
    paths.find(({ variants, index }) => index < variants.length - 1) ??
    null
  );
}

/** Returns the path of the first basic exercise that the user has replaced with an easier variant. */
export function findChosenPath(choices: VariantChoices = {}): VariantPath | null {
  const paths = Object.keys(DIFFICULTY_ORDERS).map((basicId) => {
    const variants = listPathVariants(basicId);
    return {
      variants,
      index: variants.findIndex(({ id }) => id === choices[basicId]),
      fraction: 0.5,
    };
  });
  return paths.find(({ index }) => index !== -1) ?? null;
}
