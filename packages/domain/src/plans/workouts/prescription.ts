import type { Exercise } from '../../exercises/exercise';
import { createExerciseReference, getExercise } from '../../exercises/exercise-reference';
import { createRepStep, createTimedStep } from '../../workouts/create-step';
import { BPM_RANGE, type Step } from '../../workouts/workout';
import type { StartTarget } from '../training-plan';
import type { Track, TrackId } from './tracks';

const MIN_PACED_REP_SEC = 3;

/** What each set of a track asks for. */
export interface Prescription {
  exercise: Exercise;
  /** In the unit of the track's range. */
  target: number;
  weightKg: number | null;
}

/** A track that is absent has its starting prescription. */
export type Prescriptions = Partial<Record<TrackId, Prescription>>;

export function getPrescription(prescriptions: Prescriptions, track: Track): Prescription {
  const { id, startExercise, range } = track;
  return prescriptions[id] ?? { exercise: startExercise, target: range.start, weightKg: null };
}

export function listStartTargets(prescriptions: Prescriptions): StartTarget[] {
  return Object.values(prescriptions).map(({ exercise, target, weightKg }) => ({
    exerciseId: exercise.id,
    target,
    weightKg,
  }));
}

/** Returns the prescriptions of those `startTargets` whose exercise one of `tracks` has. */
export function resolveStartTargets(
  startTargets: readonly StartTarget[],
  tracks: readonly Track[],
): Prescriptions {
  const prescriptions: Prescriptions = {};
  for (const { exerciseId, target, weightKg } of startTargets)
    for (const track of tracks) {
      const exercise = track.exercises.find(({ id }) => id === exerciseId);
      if (exercise) prescriptions[track.id] = { exercise, target, weightKg };
    }
  return prescriptions;
}

function getPacedBpm({ defaultBpm, beatsPerRep }: Exercise): number {
  return Math.max(BPM_RANGE.min, Math.min(defaultBpm, (beatsPerRep * 60) / MIN_PACED_REP_SEC));
}

/** Returns the time of one rep in a set that the metronome paces. */
export function getPacedRepSec(exercise: Exercise): number {
  return (exercise.beatsPerRep * 60) / getPacedBpm(exercise);
}

/**
 * Makes a set without a weight that the camera cannot count a timed one, so that it ends
 * hands-free. The metronome then paces its reps. Any other step is returned as it is.
 */
export function convertToPacedStep(step: Step): Step {
  const { plannedRepCount } = step;
  const exercise = getExercise(step);
  if (plannedRepCount === null || exercise.loadType === 'external') return step;
  return {
    ...step,
    plannedRepCount: null,
    targetSec: Math.round(plannedRepCount * getPacedRepSec(exercise)),
    bpm: getPacedBpm(exercise),
    note: `Follow the beat for a count of ${plannedRepCount}`,
  };
}

export function createPrescribedStep(track: Track, prescription: Prescription): Step {
  const { exercise, target, weightKg } = prescription;
  const reference = createExerciseReference(exercise.id);
  if (track.range.unit === 'seconds') return createTimedStep(reference, target);
  const needsWeight = exercise.loadType === 'external' && weightKg === null;
  const note = needsWeight ? 'Choose a weight that leaves you 3 more reps' : undefined;
  return convertToPacedStep(createRepStep(reference, target, { plannedWeightKg: weightKg, note }));
}
