import { sumBy } from '../common/numbers';
import { computeRepCount } from '../sessions/totals';
import { type DateOrder, isAmbiguousTime, resolveTimeMs } from './csv/file-time';
import type { History, LoggedSet } from './types';

export type HistorySummary = ReturnType<typeof summarizeHistory>;

export function summarizeHistory({ sessions, activities }: History, dateOrder: DateOrder) {
  const startTimesMs = [
    ...sessions.map(({ start }) => resolveTimeMs(start, dateOrder)),
    ...activities.map(({ startedAtMs }) => startedAtMs),
  ];
  return {
    sessionCount: startTimesMs.length,
    setCount: sumBy(sessions, ({ sets }) => sets.length),
    repCount: sumBy(sessions, ({ sets }) => sumBy(sets, ({ loads }) => computeRepCount(loads))),
    distanceM:
      sumBy(activities, ({ distanceM }) => distanceM) +
      sumBy(sessions, ({ details }) => details?.distanceM ?? 0),
    firstStartMs: startTimesMs.reduce((min, timeMs) => Math.min(min, timeMs), Infinity),
    lastStartMs: startTimesMs.reduce((max, timeMs) => Math.max(max, timeMs), -Infinity),
  };
}

/** Finds an example of each ambiguity in the files, for the user to decide. */
export function findOpenQuestions({ sessions, activities }: History) {
  const findUnitlessLoad = ({ loads }: LoggedSet) =>
    loads.find(({ weight, unit }) => weight !== null && unit === null);
  const unitlessSet = sessions
    .find(({ sets }) => sets.some(findUnitlessLoad))
    ?.sets.find(findUnitlessLoad);
  return {
    unitlessSet: unitlessSet
      ? {
          exerciseName: unitlessSet.exerciseName,
          weight: findUnitlessLoad(unitlessSet)?.weight ?? 0,
        }
      : null,
    ambiguousStart: sessions.find(({ start }) => isAmbiguousTime(start))?.start ?? null,
    hasUnstatedSport: activities.some(({ isSportStated }) => !isSportStated),
  };
}
