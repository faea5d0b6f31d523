import { findExercise } from '../exercises/catalogue/exercises';
import type { MuscleGroup } from '../exercises/muscles';
import type { FitnessLevel } from '../profile/profile';
import type { AnalysisRequest } from './endpoints';
import { type Finding, getWeeklyTotals, joinPhrases, PRIORITIES } from './finding';
import { compareVolume, isSameVolume, isSteady } from './volume';

const MIN_HEART_RATE_DROP_BPM = 3;
const READY_WEEK_COUNT = 4;

const MAIN_MUSCLE_GROUPS: { group: MuscleGroup; exampleName: string }[] = [
  { group: 'legs', exampleName: 'squats' },
  { group: 'chest', exampleName: 'push-ups' },
  { group: 'back', exampleName: 'rows' },
  { group: 'core', exampleName: 'sit-ups' },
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
  const hasDoneMore = (compareVolume(currentWeek, lastWeek)?.percent ?? 0) > 0;
  const isSame = isSameVolume(currentWeek, lastWeek);
  if (dropBpm < MIN_HEART_RATE_DROP_BPM || !(isSame || hasDoneMore)) return null;
  return {
    sentence: `Your average heart rate was ${dropBpm} bpm lower than last week for ${isSame ? 'the same' : 'more'} work.`,
    advice: 'make one session a little harder',
    priority: PRIORITIES.progression,
  };
}

export function findNeglectedMuscleGroups(request: AnalysisRequest): Finding | null {
  const trainedGroups = new Set(
    request.weeks
      .slice(0, 2)
      .flatMap((week) => week.exercises)
      .flatMap(({ exerciseId }) => findExercise(exerciseId)?.muscleGroups ?? []),
  );
  const neglected = MAIN_MUSCLE_GROUPS.filter(({ group }) => !trainedGroups.has(group));
  const [firstNeglected] = neglected;
  // Somebody who only runs, rides or plays has no strength routine to balance.
  if (firstNeglected === undefined || neglected.length === MAIN_MUSCLE_GROUPS.length) return null;
  return {
    sentence: `Nothing this week or last worked your ${joinPhrases(
      neglected.map(({ group }) => group),
      'or',
    )}.`,
    advice: `add ${firstNeglected.exampleName} to your next session`,
    priority: PRIORITIES.balance,
  };
}

export function findReadinessForNextLevel(request: AnalysisRequest): Finding | null {
  const next = NEXT_LEVELS[request.fitnessLevel];
  if (next === undefined) return null;
  const isConsistent = request.weeks
    .slice(1, 1 + READY_WEEK_COUNT)
    .every((week) => week.sessionCount >= next.minSessionCount);
  const change = compareVolume(
    getWeeklyTotals(request, 1),
    getWeeklyTotals(request, READY_WEEK_COUNT),
  );
  if (!isConsistent || change === null || (change.percent < 0 && !isSteady(change.percent)))
    return null;
  return {
    sentence: `You have trained at least ${next.minSessionCount} times a week for ${READY_WEEK_COUNT} weeks, so you look ready for more.`,
    advice: `try the ${next.level} level in your profile`,
    priority: PRIORITIES.nextLevel,
  };
}
