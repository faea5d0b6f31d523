import { formatCount } from '../common/numbers';
import { convertToDisplayWeight, convertToMetres } from '../common/units';
import { findExercise } from '../exercises/catalogue/exercises';
import { isBetterSet } from './best-set';
import type { AnalysisRequest, BestSet, WeeklyTotals } from './endpoints';
import { type Finding, formatValue, PRIORITIES } from './finding';

const STALL_WEEK_COUNT = 3;

/** Lists a value of the weeks that have it, latest first, unless neither this week nor last has. */
function listRecentValues<Value>(
  { weeks }: AnalysisRequest,
  getValue: (week: WeeklyTotals) => Value | undefined,
): Value[] {
  const values = weeks.map(getValue);
  if (values[0] === undefined && values[1] === undefined) return [];
  return values.filter((value) => value !== undefined);
}

/** Lists the best sets of each catalogue exercise's latest weeks, the heaviest exercise first. */
function listLifts(request: AnalysisRequest) {
  const exerciseIds = request.weeks.flatMap((week) =>
    week.exercises.map(({ exerciseId }) => exerciseId),
  );
  return [...new Set(exerciseIds)]
    .flatMap((exerciseId) => {
      const exercise = findExercise(exerciseId);
      const [latestSet, ...earlierSets] = listRecentValues(
        request,
        (week) => week.exercises.find((totals) => totals.exerciseId === exerciseId)?.bestSet,
      ).slice(0, STALL_WEEK_COUNT);
      return exercise && latestSet ? [{ exercise, latestSet, earlierSets }] : [];
    })
    .sort((first, second) => (second.latestSet.weightKg ?? 0) - (first.latestSet.weightKg ?? 0));
}

function describeSet(
  { weightUnit = 'kg' }: AnalysisRequest,
  { weightKg, repCount }: BestSet,
): string {
  if (weightKg === null) return formatCount(repCount, 'rep');
  const weight = convertToDisplayWeight(weightKg, weightUnit);
  return `${formatValue(weight)} ${weightUnit} × ${formatValue(repCount)}`;
}

export function findRisingLift(request: AnalysisRequest): Finding | null {
  for (const { exercise, latestSet, earlierSets } of listLifts(request)) {
    const [previousSet] = earlierSets;
    if (previousSet === undefined || !earlierSets.every((set) => isBetterSet(latestSet, set)))
      continue;
    const [from, to] = [describeSet(request, previousSet), describeSet(request, latestSet)];
    if (from !== to)
      return { sentences: [`${exercise.name}: your best set rose from ${from} to ${to}.`] };
  }
  return null;
}

export function findStalledLift(request: AnalysisRequest): Finding | null {
  for (const { exercise, latestSet, earlierSets } of listLifts(request)) {
    const oldestSet = earlierSets[STALL_WEEK_COUNT - 2];
    if (
      oldestSet === undefined ||
      [latestSet, ...earlierSets].some((set) => isBetterSet(set, oldestSet))
    )
      continue;
    return {
      sentences: [
        `${exercise.name}: your best set has not passed ${describeSet(request, oldestSet)} in the last ${STALL_WEEK_COUNT} weeks that you trained it.`,
      ],
      advice: {
        text: `try for one more rep in your first set of ${exercise.name}`,
        nextStep: { action: 'trainExercise', exerciseId: exercise.id },
        priority: PRIORITIES.progression,
      },
    };
  }
  return null;
}

export function findFasterPace(request: AnalysisRequest): Finding | null {
  const kilometresPerUnit = convertToMetres(1, request.distanceUnit) / 1000;
  const [paceSec, previousPaceSec] = listRecentValues(request, (week) => week.bestPaceSecPerKm).map(
    (paceSecPerKm) => Math.round(paceSecPerKm * kilometresPerUnit),
  );
  if (paceSec === undefined || previousPaceSec === undefined || paceSec >= previousPaceSec)
    return null;
  const formatPace = (sec: number) =>
    `${Math.floor(sec / 60)}:${String(sec % 60).padStart(2, '0')}`;
  return {
    sentences: [
      `Your best running pace improved from ${formatPace(previousPaceSec)} to ${formatPace(paceSec)} per ${request.distanceUnit}.`,
    ],
  };
}
