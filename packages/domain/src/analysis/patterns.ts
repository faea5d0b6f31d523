import { findExercise } from '../exercises/catalogue/exercises';
import type { MuscleGroup } from '../exercises/muscles';
import type { FitnessLevel } from '../profile/profile';
import type { AnalysisRequest } from './endpoints';
import {
  type Finding,
  getWeeklyTotals,
  joinPhrases,
  PRIORITIES,
  REPEAT_LAST_SESSION,
} from './finding';
import { hasFallen, listChanges } from './measures';

const MIN_HEART_RATE_DROP_BPM = 3;
const READY_WEEK_COUNT = 4;
/** Last week's active time must be at least this share of the first of those weeks. */
const MIN_READY_TIME_RATIO = 0.9;

const MAIN_MUSCLE_GROUPS: { group: MuscleGroup; exerciseId: string; exampleName: string }[] = [
  { group: 'legs', exerciseId: 'squat', exampleName: 'squats' },
  { group: 'chest', exerciseId: 'push-up', exampleName: 'push-ups' },
  { group: 'back', exerciseId: 'dumbbell-row', exampleName: 'rows' },
  { group: 'core', exerciseId: 'sit-up', exampleName: 'sit-ups' },
];

const NEXT_LEVELS: Partial<Record<FitnessLevel, { level: FitnessLevel; minSessionCount: number }>> =
  {
    beginner: { level: 'intermediate', minSessionCount: 3 },
    intermediate: { level: 'advanced', minSessionCount: 4 },
  };

export function findLowerHeartRate(request: AnalysisRequest): Finding | null {
  const [currentWeek, lastWeek] = [getWeeklyTotals(request, 0), getWeeklyTotals(request, 1)];
  if (currentWeek.hrAvg === null || lastWeek.hrAvg === null) return null;
  const dropBpm = lastWeek.hrAvg - currentWeek.hrAvg;
  if (dropBpm < MIN_HEART_RATE_DROP_BPM || listChanges(request, 0).some(hasFallen)) return null;
  return {
    sentences: [
      `Your average heart rate fell from ${lastWeek.hrAvg} to ${currentWeek.hrAvg} bpm, with no less training than last week.`,
    ],
    advice: {
      text: 'repeat your last session a little harder',
      nextStep: REPEAT_LAST_SESSION,
      priority: PRIORITIES.progression,
    },
  };
}

export function findNeglectedMuscleGroups(request: AnalysisRequest): Finding | null {
  const exercises = request.weeks
    .slice(0, 2)
    .flatMap((week) => week.exercises)
    .map(({ exerciseId }) => findExercise(exerciseId));
  // The request does not say which muscles the user's own exercises work.
  if (exercises.some((exercise) => !exercise)) return null;
  const trainedGroups = new Set(exercises.flatMap((exercise) => exercise?.muscleGroups ?? []));
  const neglected = MAIN_MUSCLE_GROUPS.filter(({ group }) => !trainedGroups.has(group));
  const [firstNeglected] = neglected;
  // A user who only runs, rides or plays has no strength routine to balance.
  if (firstNeglected === undefined || neglected.length === MAIN_MUSCLE_GROUPS.length) return null;
  const groupNames = neglected.map(({ group }) => group);
  return {
    sentences: [`No exercise this week or last worked your ${joinPhrases(groupNames, 'or')}.`],
    advice: {
      text: `add some ${firstNeglected.exampleName}`,
      nextStep: { action: 'trainExercise', exerciseId: firstNeglected.exerciseId },
      priority: PRIORITIES.balance,
    },
  };
}

export function findReadinessForNextLevel(request: AnalysisRequest): Finding | null {
  const next = NEXT_LEVELS[request.fitnessLevel];
  if (next === undefined) return null;
  const isConsistent = request.weeks
    .slice(1, 1 + READY_WEEK_COUNT)
    .every((week) => week.sessionCount >= next.minSessionCount);
  const minActiveMinutes =
    getWeeklyTotals(request, READY_WEEK_COUNT).activeMinutes * MIN_READY_TIME_RATIO;
  if (!isConsistent || getWeeklyTotals(request, 1).activeMinutes < minActiveMinutes) return null;
  return {
    sentences: [
      `You had at least ${next.minSessionCount} sessions in each of the ${READY_WEEK_COUNT} weeks before this one.`,
    ],
    advice: {
      text: `move up to the ${next.level} level`,
      nextStep: { action: 'setFitnessLevel', fitnessLevel: next.level },
      priority: PRIORITIES.nextLevel,
    },
  };
}
