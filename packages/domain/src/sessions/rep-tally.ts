import { sumBy } from '../common/numbers';
import type { Load } from '../weights/load';
import type { PlannedSet, StepResult, WeightEntry } from './session';

/** The counts of a step. The engine and the summary change them through this module alone. */
export type RepTally = Pick<
  StepResult,
  'repCount' | 'cameraRepCount' | 'manualRepCount' | 'weightEntries' | 'cameraReps'
>;

export type RepSource = 'camera' | 'manual';

function addWeightedRep(entries: readonly WeightEntry[], load: Load): WeightEntry[] {
  const lastEntry = entries.at(-1);
  return lastEntry?.weightKg === load.weightKg
    ? [...entries.slice(0, -1), { ...lastEntry, repCount: lastEntry.repCount + 1 }]
    : [...entries, { weightKg: load.weightKg, scannedCode: load.scannedCode, repCount: 1 }];
}

function removeWeightedRep(entries: readonly WeightEntry[]): WeightEntry[] {
  return entries
    .map((entry, index) =>
      index === entries.length - 1 ? { ...entry, repCount: entry.repCount - 1 } : entry,
    )
    .filter((entry) => entry.repCount > 0);
}

function limitCameraReps({ cameraReps }: RepTally, cameraRepCount: number) {
  return { cameraRepCount, ...(cameraReps && { cameraReps: cameraReps.slice(0, cameraRepCount) }) };
}

export function addRep<Tally extends RepTally>(
  tally: Tally,
  source: RepSource,
  load: Load | null,
): Tally {
  return {
    ...tally,
    repCount: tally.repCount + 1,
    cameraRepCount: tally.cameraRepCount + (source === 'camera' ? 1 : 0),
    manualRepCount: tally.manualRepCount + (source === 'manual' ? 1 : 0),
    weightEntries: load ? addWeightedRep(tally.weightEntries, load) : tally.weightEntries,
  };
}

/**
 * Removes a manual rep, or a camera rep if there is none. `load` is the current load: without one,
 * a rep that has no weight is removed first.
 */
export function removeRep<Tally extends RepTally>(tally: Tally, load: Load | null): Tally {
  if (tally.repCount === 0) return tally;
  const isManual = tally.manualRepCount > 0;
  const weightedRepCount = sumBy(tally.weightEntries, (entry) => entry.repCount);
  const isWeighted = load !== null || weightedRepCount === tally.repCount;
  return {
    ...tally,
    repCount: tally.repCount - 1,
    ...limitCameraReps(tally, tally.cameraRepCount - (isManual ? 0 : 1)),
    manualRepCount: tally.manualRepCount - (isManual ? 1 : 0),
    weightEntries: isWeighted ? removeWeightedRep(tally.weightEntries) : tally.weightEntries,
  };
}

/** Adds manual reps at `load`, or removes the last reps. The weights of the others stay. */
export function setRepCount<Tally extends RepTally>(
  tally: Tally,
  repCount: number,
  load: Load | null,
): Tally {
  let result = tally;
  while (result.repCount < repCount) result = addRep(result, 'manual', load);
  while (result.repCount > repCount) result = removeRep(result, load);
  return result;
}

/** Gives `load` to the last reps, which were done at `oldLoad`. Earlier weights stay. */
export function changeLastLoad<Tally extends RepTally>(
  tally: Tally,
  oldLoad: Load | null,
  load: Load | null,
): Tally {
  const { weightEntries } = tally;
  const lastEntry = weightEntries.at(-1);
  const isReplaced = lastEntry !== undefined && lastEntry.weightKg === oldLoad?.weightKg;
  const keptEntries = isReplaced ? weightEntries.slice(0, -1) : weightEntries;
  const repCount = isReplaced
    ? lastEntry.repCount
    : tally.repCount - sumBy(weightEntries, (entry) => entry.repCount);
  const newEntries = load && repCount > 0 ? [{ ...load, repCount }] : [];
  return { ...tally, weightEntries: [...keptEntries, ...newEntries] };
}

/** Replaces the counts with `set`. Reps beyond those that the camera counted are manual. */
export function applySet<Tally extends RepTally>(tally: Tally, set: PlannedSet): Tally {
  const { repCount, weightKg } = set;
  const cameraRepCount = Math.min(tally.cameraRepCount, repCount);
  const scannedCode =
    tally.weightEntries.find((entry) => entry.weightKg === weightKg)?.scannedCode ?? null;
  return {
    ...tally,
    repCount,
    ...limitCameraReps(tally, cameraRepCount),
    manualRepCount: repCount - cameraRepCount,
    weightEntries: weightKg === null || repCount === 0 ? [] : [{ weightKg, repCount, scannedCode }],
  };
}
