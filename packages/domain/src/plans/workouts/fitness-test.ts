import { clampToRange } from '../../common/numbers';
import { createExerciseReference } from '../../exercises/exercise-reference';
import type { Session } from '../../sessions/session';
import { createTimedStep } from '../../workouts/create-step';
import { createWorkoutDefinition } from '../../workouts/create-workout';
import type { PlanWorkout } from './build-workout';
import type { Prescription } from './prescription';
import { findNearestVariant, type Track, TRACKS } from './tracks';

const TEST_SET_SEC = 45;
/** A set of the plan asks for this share of the reps of the test. */
const WORKING_SET_FRACTION = 0.5;
const MIN_WORKABLE_REP_COUNT = 6;

export const FITNESS_TEST: PlanWorkout = {
  id: 'dc434b79-0292-4dbe-88f2-195d42a7f4e9',
  ...createWorkoutDefinition({
    name: 'Fitness test',
    steps: [
      createTimedStep(createExerciseReference('squat'), TEST_SET_SEC, {
        restSec: 30,
        note: 'As many as you can with good form',
      }),
      createTimedStep(createExerciseReference('push-up'), TEST_SET_SEC, {
        note: 'As many as you can. None is fine',
      }),
    ],
  }),
};

/** Returns by how many variants the start differs from the tested one. */
function getVariantOffset(repCount: number, { range }: Track): number {
  if (repCount === 0) return -2;
  if (repCount < MIN_WORKABLE_REP_COUNT) return -1;
  return repCount * WORKING_SET_FRACTION > range.max + 2 ? 1 : 0;
}

/** Returns the start of `track`, or null if the test says nothing about it. */
export function assessTrack(track: Track, { stepResults }: Session): Prescription | null {
  const variants: readonly string[] = TRACKS[track.id].variants;
  const result = stepResults.filter(({ exerciseId }) => variants.includes(exerciseId)).at(-1);
  // Without a rep in the whole test, the camera saw nobody.
  const hasReps = stepResults.some(({ repCount }) => repCount > 0);
  if (!result || !hasReps || !variants.includes(track.startExercise.id)) return null;

  const invalidRepCount = result.cameraReps?.filter(({ isValid }) => isValid === false).length ?? 0;
  const repCount = result.repCount - invalidRepCount;
  const offset = getVariantOffset(repCount, track);
  const variantIndex = Math.min(variants.length - 1, variants.indexOf(result.exerciseId) + offset);
  const exercise = findNearestVariant(track.id, track.exercises, variants[variantIndex] ?? '');
  const target =
    offset === 0
      ? clampToRange(Math.floor(repCount * WORKING_SET_FRACTION), track.range)
      : track.range.start;
  return { exercise: exercise ?? track.startExercise, target, weightKg: null };
}
