import type { LoggedSet } from '../types';

/** Hevy lists a superset's sets by exercise. This puts them in the order of their rounds. */
export function interleaveSupersets(sets: LoggedSet[]): LoggedSet[] {
  if (sets.every(({ supersetId }) => supersetId === undefined)) return sets;
  const firstIndexes = new Map<string, number>();
  const roundCounts = new Map<string, number>();
  return sets
    .map((set, index) => {
      const { supersetId, exerciseName, isWarmUp } = set;
      if (supersetId === undefined) return { set, groupIndex: index, roundNumber: 0 };
      const groupIndex = firstIndexes.get(supersetId) ?? index;
      firstIndexes.set(supersetId, groupIndex);
      const exerciseKey = `${supersetId}\n${exerciseName}`;
      const roundNumber = (roundCounts.get(exerciseKey) ?? 0) + (isWarmUp ? 0 : 1);
      roundCounts.set(exerciseKey, roundNumber);
      return { set, groupIndex, roundNumber };
    })
    .sort(
      (first, second) =>
        first.groupIndex - second.groupIndex || first.roundNumber - second.roundNumber,
    )
    .map(({ set }) => set);
}
