import { clampToRange } from '../../common/numbers';
import type { Exercise } from '../../exercises/exercise';
import type { ExerciseId } from '../../exercises/catalogue/exercises';
import type { PlanGoal, TrainingPlan } from '../training-plan';
import { listCycleTemplates, type WorkoutTemplate } from './templates';
import {
  GOAL_TRACK_IDS,
  listAllowedExercises,
  resolveTrack,
  type Track,
  type TrackId,
  TRACKS,
} from './tracks';

const MIN_EXERCISE_COUNT = 4;
const SET_COUNT_RANGE = { min: 2, max: 4 };
const PREFERRED_SET_COUNT = 3;
const WARM_UP_EXERCISE_COUNT = 3;
/** The camera counts the first, so that the session can start hands-free. */
const WARM_UP_IDS: ExerciseId[] = [
  'high-knees',
  'arm-circles',
  'bodyweight-good-morning',
  'jumping-jack',
  'butt-kicks',
  'walk',
];

const CONDITIONING_TRACK_IDS: TrackId[] = ['burpee', 'climber'];

/** The time of one set with its rest. */
const SET_SLOT_SEC: Partial<Record<PlanGoal, number>> = { strength: 120, conditioning: 60 };
const DEFAULT_SET_SLOT_SEC = 85;

/** What a workout consists of. It depends on the settings alone, and never on the progress. */
export interface WorkoutLayout {
  template: WorkoutTemplate;
  tracks: Track[];
  setCount: number;
  warmUpExercises: Exercise[];
  warmUpStepSec: number;
}

function listTemplateTracks(plan: TrainingPlan, template: WorkoutTemplate): Track[] {
  // The tracks of the goal open each workout of their region.
  const goalIds =
    plan.goal === 'conditioning'
      ? CONDITIONING_TRACK_IDS
      : [GOAL_TRACK_IDS[plan.goal] ?? []].flat();
  const leadingIds = goalIds.filter((id) => template.regions.includes(TRACKS[id].region));
  const tracks = [...leadingIds, ...template.trackIds].flatMap(
    // A row keeps pushing and pulling in balance where there is nothing to pull on.
    (id) => resolveTrack(plan, id) ?? (id === 'pull' ? resolveTrack(plan, 'row') : null) ?? [],
  );
  return [...new Map(tracks.map((track) => [track.id, track])).values()];
}

function createLayout(plan: TrainingPlan, template: WorkoutTemplate): WorkoutLayout {
  const warmUpStepSec = plan.minutes <= 20 ? 40 : 70;
  const workSec = plan.minutes * 60 - WARM_UP_EXERCISE_COUNT * warmUpStepSec;
  const totalSetCount = workSec / (SET_SLOT_SEC[plan.goal] ?? DEFAULT_SET_SLOT_SEC);
  const minExerciseCount = MIN_EXERCISE_COUNT + (plan.goal === 'conditioning' ? 1 : 0);
  const tracks = listTemplateTracks(plan, template).slice(
    0,
    Math.max(minExerciseCount, Math.round(totalSetCount / PREFERRED_SET_COUNT)),
  );
  return {
    template,
    tracks,
    setCount: clampToRange(Math.round(totalSetCount / tracks.length), SET_COUNT_RANGE),
    warmUpExercises: listAllowedExercises(plan, WARM_UP_IDS).slice(0, WARM_UP_EXERCISE_COUNT),
    warmUpStepSec,
  };
}

/** Returns the workouts of one week, in the order in which they repeat. */
export function listWorkoutLayouts(plan: TrainingPlan): WorkoutLayout[] {
  return listCycleTemplates(plan.weekdays).map((template) => createLayout(plan, template));
}

/** A workout keeps at least one exercise, and its warm-up. */
export function canExcludeExercise(plan: TrainingPlan, exerciseId: string): boolean {
  const excludedExerciseIds = [...plan.excludedExerciseIds, exerciseId];
  return listWorkoutLayouts({ ...plan, excludedExerciseIds }).every(
    ({ tracks, warmUpExercises }) => tracks.length > 0 && warmUpExercises.length > 0,
  );
}

/** A light week has one set less of each exercise. */
export function getSetCount({ setCount }: WorkoutLayout, isLightWeek: boolean): number {
  return isLightWeek ? Math.max(SET_COUNT_RANGE.min, setCount - 1) : setCount;
}
