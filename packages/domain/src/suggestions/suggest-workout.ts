import type { Competition } from '../competitions/competition';
import { listGroupsOfMuscles, type MuscleGroup } from '../exercises/muscles';
import { getExercise } from '../exercises/exercise-reference';
import type { FitnessLevel, Profile } from '../profile/profile';
import { isSetDone } from '../sessions/activity';
import type { Session } from '../sessions/session';
import {
  findStarterWorkout,
  getStarterLevelScale,
  STARTER_WORKOUTS,
} from '../workouts/starter-workouts';
import { listMuscleGroups } from '../workouts/summarize-workout';
import type { Workout } from '../workouts/workout';

const HOUR_MS = 3600 * 1000;
const COMPETITION_HORIZON_MS = 72 * HOUR_MS;
const RECOVERY_MS = 48 * HOUR_MS;

export type SuggestionReason =
  | { kind: 'competition'; competitionTitle: string }
  | { kind: 'recovery'; restingMuscleGroup: MuscleGroup }
  | { kind: 'level'; fitnessLevel: FitnessLevel }
  | { kind: 'rotation'; isNew: boolean };

export interface Suggestion {
  workout: Workout;
  levelScale: number;
  reason: SuggestionReason;
}

export interface SuggestionInput {
  ownWorkouts: readonly Workout[];
  fitnessLevel: FitnessLevel;
  starterLevelScales?: Profile['starterLevelScales'];
  /** Finished sessions, latest first. */
  recentSessions: readonly Session[];
  joinedCompetitions: readonly Pick<
    Competition,
    'title' | 'endsAt' | 'exerciseId' | 'workout' | 'state'
  >[];
  nowMs: number;
}

/** Returns the primary muscle groups trained within the recovery time, latest first. */
function listRestingMuscleGroups({ recentSessions, nowMs }: SuggestionInput): MuscleGroup[] {
  return recentSessions
    .filter((session) => nowMs - Date.parse(session.startedAt) < RECOVERY_MS)
    .flatMap((session) => session.stepResults.filter(isSetDone))
    .flatMap((stepResult) => getExercise(stepResult).muscleGroups.slice(0, 1))
    .filter((group) => group !== 'cardio');
}

interface Candidate {
  workout: Workout;
  isStarter: boolean;
  muscleGroups: MuscleGroup[];
  /** The fraction of `muscleGroups` that is still resting. */
  restingFraction: number;
  /** Zero when no recent session used the workout. */
  lastUsedMs: number;
}

/** Ranks workouts that mostly load rested muscles first, then own ones, then the longest unused. */
function rankCandidates(
  input: SuggestionInput,
  restingGroups: readonly MuscleGroup[],
): Candidate[] {
  const { ownWorkouts, fitnessLevel, recentSessions } = input;
  return [...ownWorkouts, ...STARTER_WORKOUTS.filter(({ level }) => level === fitnessLevel)]
    .map((workout, index) => {
      const muscleGroups = listMuscleGroups(workout);
      const restingCount = muscleGroups.filter((group) => restingGroups.includes(group)).length;
      const lastSession = recentSessions.find((session) => session.workoutId === workout.id);
      return {
        workout,
        isStarter: index >= ownWorkouts.length,
        muscleGroups,
        restingFraction: restingCount / Math.max(1, muscleGroups.length),
        lastUsedMs: lastSession ? Date.parse(lastSession.startedAt) : 0,
      };
    })
    .sort(
      (first, second) =>
        Math.round(first.restingFraction) - Math.round(second.restingFraction) ||
        Number(first.isStarter) - Number(second.isStarter) ||
        first.lastUsedMs - second.lastUsedMs,
    );
}

function findCompetitionPractice(
  candidates: readonly Candidate[],
  { joinedCompetitions, nowMs }: SuggestionInput,
) {
  for (const { title, state, endsAt, exerciseId, workout: linkedWorkout } of joinedCompetitions) {
    if (state !== 'live' || Date.parse(endsAt) - nowMs > COMPETITION_HORIZON_MS) continue;
    const practiceExerciseId = exerciseId ?? linkedWorkout?.steps[0]?.exerciseId;
    const candidate = candidates.find(({ workout }) =>
      workout.steps.some((step) => step.exerciseId === practiceExerciseId),
    );
    if (candidate)
      return { candidate, reason: { kind: 'competition', competitionTitle: title } as const };
  }
  return null;
}

/** Includes secondary muscles: a push-up gives the arms no rest. */
function listWorkedGroups({ steps }: Workout): MuscleGroup[] {
  return steps
    .map(getExercise)
    .flatMap(({ muscleGroups, primaryMuscles, secondaryMuscles }) => [
      ...muscleGroups,
      ...listGroupsOfMuscles([...primaryMuscles, ...secondaryMuscles]),
    ]);
}

function explainChoice(
  candidate: Candidate,
  restingGroups: readonly MuscleGroup[],
  fitnessLevel: FitnessLevel,
): SuggestionReason {
  const workedGroups = listWorkedGroups(candidate.workout);
  const restingMuscleGroup = restingGroups.find((group) => !workedGroups.includes(group));
  if (restingMuscleGroup) return { kind: 'recovery', restingMuscleGroup };
  return candidate.isStarter
    ? { kind: 'level', fitnessLevel }
    : { kind: 'rotation', isNew: candidate.lastUsedMs === 0 };
}

/** Chooses today's workout: practice for a competition that ends soon, or else the best ranked. */
export function suggestWorkout(input: SuggestionInput): Suggestion | null {
  const restingGroups = listRestingMuscleGroups(input);
  const candidates = rankCandidates(input, restingGroups);
  const practice = findCompetitionPractice(candidates, input);
  const candidate = practice?.candidate ?? candidates[0];
  if (candidate === undefined) return null;
  const { workout } = candidate;
  const starter = findStarterWorkout(workout.id);
  return {
    workout,
    levelScale: starter ? getStarterLevelScale(starter, input) : workout.levelScale,
    reason: practice?.reason ?? explainChoice(candidate, restingGroups, input.fitnessLevel),
  };
}
