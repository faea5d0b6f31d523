import { findExercise, type ExerciseId } from '../../exercises/catalogue/exercises';
import { DIFFICULTY_ORDERS } from '../../exercises/difficulty-order';
import type { Exercise } from '../../exercises/exercise';
import type { FitnessLevel } from '../../profile/profile';
import type { PlanGoal, TrainingPlan } from '../training-plan';

/** No two regions share a primary muscle. */
export type BodyRegion = 'upper' | 'lower' | 'core';

/** The target of one set. It enters a harder variant or weight at `entry`, and leaves at `max`. */
export interface TargetRange {
  unit: 'reps' | 'seconds';
  min: number;
  entry: number;
  start: number;
  max: number;
  step: number;
}

const REPS: TargetRange = { unit: 'reps', min: 2, entry: 5, start: 6, max: 10, step: 1 };
const LOW_REPS: TargetRange = { unit: 'reps', min: 1, entry: 2, start: 3, max: 6, step: 1 };
const HIGH_REPS: TargetRange = { unit: 'reps', min: 3, entry: 6, start: 8, max: 15, step: 1 };
const WEIGHTED_REPS: TargetRange = { unit: 'reps', min: 4, entry: 8, start: 8, max: 10, step: 1 };
const SECONDS: TargetRange = { unit: 'seconds', min: 10, entry: 20, start: 20, max: 45, step: 5 };

interface TrackDefinition {
  region: BodyRegion;
  /** Exercises without equipment other than a bar or a bench, easiest first. */
  variants: readonly ExerciseId[];
  /** The first variant of each level; by default the easiest. */
  startIds?: Record<FitnessLevel, ExerciseId>;
  range: TargetRange;
  /** Exercises with a weight or a band, most preferred first. */
  lifts: readonly ExerciseId[];
  /** Without it, a lift replaces the variants only for the goal `strength`. */
  prefersLifts?: boolean;
}

function defineTrack(region: BodyRegion, fields: Partial<TrackDefinition>): TrackDefinition {
  return { region, variants: [], range: HIGH_REPS, lifts: [], ...fields };
}

/** A track is one movement whose target, variant and weight carry over from workout to workout. */
export const TRACKS = {
  push: defineTrack('upper', {
    variants: DIFFICULTY_ORDERS['push-up'],
    startIds: { beginner: 'incline-push-up', intermediate: 'push-up', advanced: 'diamond-push-up' },
    range: REPS,
    lifts: ['bench-press', 'floor-press'],
  }),
  pull: defineTrack('upper', {
    variants: DIFFICULTY_ORDERS['pull-up'],
    startIds: {
      beginner: 'scapular-pull-up',
      intermediate: 'negative-pull-up',
      advanced: 'pull-up',
    },
    range: LOW_REPS,
    lifts: ['lat-pulldown', 'band-lat-pulldown'],
  }),
  row: defineTrack('upper', {
    variants: ['prone-y-raise'],
    lifts: ['seated-cable-row', 'dumbbell-row', 'band-row'],
    prefersLifts: true,
  }),
  press: defineTrack('upper', {
    variants: ['shadow-boxing'],
    range: SECONDS,
    lifts: ['shoulder-press', 'band-shoulder-press'],
    prefersLifts: true,
  }),
  raise: defineTrack('upper', {
    variants: ['arm-circles'],
    range: SECONDS,
    lifts: ['lateral-raise', 'band-lateral-raise'],
    prefersLifts: true,
  }),
  curl: defineTrack('upper', { lifts: ['bicep-curl', 'band-curl'] }),
  triceps: defineTrack('upper', { lifts: ['triceps-extension', 'band-pushdown'] }),
  back: defineTrack('upper', { variants: ['superman'] }),
  squat: defineTrack('lower', {
    variants: DIFFICULTY_ORDERS.squat,
    startIds: { beginner: 'chair-squat', intermediate: 'squat', advanced: 'jump-squat' },
    lifts: ['back-squat', 'dumbbell-goblet-squat'],
  }),
  lunge: defineTrack('lower', {
    variants: DIFFICULTY_ORDERS.lunge,
    startIds: { beginner: 'static-split-squat', intermediate: 'reverse-lunge', advanced: 'lunge' },
    lifts: ['dumbbell-reverse-lunge'],
  }),
  hinge: defineTrack('lower', {
    variants: ['bodyweight-good-morning'],
    lifts: ['romanian-deadlift', 'dumbbell-romanian-deadlift'],
  }),
  bridge: defineTrack('lower', {
    variants: ['glute-bridge', 'single-leg-glute-bridge'],
    lifts: ['hip-thrust'],
  }),
  calves: defineTrack('lower', { variants: ['calf-raise', 'single-leg-calf-raise'] }),
  wallSit: defineTrack('lower', { variants: ['wall-sit'], range: SECONDS }),
  burpee: defineTrack('lower', {
    // The hardest variant also trains the chest, which belongs to another region.
    variants: DIFFICULTY_ORDERS.burpee.filter((id) => id !== 'push-up-burpee'),
    startIds: { beginner: 'incline-burpee', intermediate: 'step-back-burpee', advanced: 'burpee' },
    range: REPS,
  }),
  jacks: defineTrack('lower', { variants: ['jumping-jack'], range: SECONDS }),
  plank: defineTrack('core', {
    variants: DIFFICULTY_ORDERS.plank,
    startIds: { beginner: 'knee-plank', intermediate: 'plank', advanced: 'single-leg-plank' },
    range: SECONDS,
  }),
  sitUp: defineTrack('core', {
    variants: ['crunch', 'sit-up', 'v-up'],
    startIds: { beginner: 'crunch', intermediate: 'sit-up', advanced: 'sit-up' },
  }),
  legRaise: defineTrack('core', { variants: ['dead-bug', 'leg-raise'] }),
  birdDog: defineTrack('core', { variants: ['bird-dog'] }),
  twist: defineTrack('core', { variants: ['russian-twist'], range: SECONDS }),
  climber: defineTrack('core', { variants: ['mountain-climber'], range: SECONDS }),
};
export type TrackId = keyof typeof TRACKS;
export const TRACK_IDS = Object.keys(TRACKS) as TrackId[];

/** The track whose basic exercise is the goal. */
export const GOAL_TRACK_IDS: Partial<Record<PlanGoal, TrackId>> = {
  'first-push-up': 'push',
  'first-pull-up': 'pull',
};

/** A track as one plan runs it. */
export interface Track {
  id: TrackId;
  /** The exercises that the plan allows, easiest first. A lift has no variants. */
  exercises: Exercise[];
  startExercise: Exercise;
  range: TargetRange;
}

export function isExerciseAllowed(plan: TrainingPlan, exercise: Exercise): boolean {
  const equipment: readonly string[] = plan.equipment;
  return (
    !plan.excludedExerciseIds.includes(exercise.id) &&
    (equipment.includes('gym') || exercise.requiredEquipment.every((id) => equipment.includes(id)))
  );
}

export function listAllowedExercises(plan: TrainingPlan, ids: readonly ExerciseId[]): Exercise[] {
  return ids
    .flatMap((id) => findExercise(id) ?? [])
    .filter((exercise) => isExerciseAllowed(plan, exercise));
}

/** Returns the hardest of `exercises` that is no harder than `exerciseId`, or else the easiest. */
export function findNearestVariant(
  trackId: TrackId,
  exercises: readonly Exercise[],
  exerciseId: string,
): Exercise | undefined {
  const variants: readonly string[] = TRACKS[trackId].variants;
  const maxIndex = variants.indexOf(exerciseId);
  return exercises.filter(({ id }) => variants.indexOf(id) <= maxIndex).at(-1) ?? exercises[0];
}

/** Returns null if the plan allows none of the track's exercises. */
export function resolveTrack(plan: TrainingPlan, id: TrackId): Track | null {
  const { variants, startIds, range, lifts, prefersLifts } = TRACKS[id];
  const exercises = listAllowedExercises(plan, variants);
  const [lift] = listAllowedExercises(plan, lifts);
  if (lift && (prefersLifts || plan.goal === 'strength' || exercises.length === 0)) {
    const liftRange = lift.loadType === 'external' ? WEIGHTED_REPS : HIGH_REPS;
    return { id, exercises: [lift], startExercise: lift, range: liftRange };
  }
  const level = GOAL_TRACK_IDS[plan.goal] === id ? 'beginner' : plan.level;
  const startExercise = findNearestVariant(id, exercises, startIds?.[level] ?? '');
  return startExercise ? { id, exercises, startExercise, range } : null;
}
