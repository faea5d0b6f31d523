import type { WeightUnit } from '../common/units';
import type { WorkoutFormat } from '../workouts/workout';

/** What one set asks for. An empty target is an open set. */
export interface Target {
  repCount?: number;
  durationSec?: number;
  /** A number without a unit: reps, or seconds for a hold. */
  amount?: number;
}

/** What a line or a mapping states. A list holds one value for all sets, or one for each. */
export interface Facts {
  targets?: Target[];
  /** A `value` of 0 means no weight. */
  weights?: { value: number; unit?: WeightUnit }[];
  restsSec?: number[];
  setCount?: number;
  roundCount?: number;
  /** The number in `15x` or `x15`, until the rest of the line makes it reps, sets or rounds. */
  multiplier?: number;
  /** A step cannot hold a distance, so it is kept as text. */
  distance?: string;
  isPerSide?: boolean;
  /** True if the time in `targets` is the work of an interval, and not a workout's length. */
  isWorkTime?: boolean;
  isTimeUnitMissing?: boolean;
  restAfterSec?: number;
  weightUnit?: WeightUnit;
  bpm?: number;
  section?: 'warmUp' | 'coolDown';
  isInterleaved?: boolean;
  /** Neighbours with the same id form a superset. */
  groupId?: string;
  /** The neighbour that forms a superset with the exercise. */
  partnerName?: string;
  format?: Exclude<WorkoutFormat, 'standard'>;
  capSec?: number;
  intervalSec?: number;
  startReps?: number;
  peakReps?: number;
  repIncrement?: number;
  levelScale?: number;
}

/** The result of reading a line or a value. */
export interface Reading {
  name?: string;
  facts: Facts;
  notes: string[];
  /** A message for each ambiguous or inexact reading, which the preview shows. */
  flags: string[];
}

/** A larger number without a unit can be a weight as well as reps. */
export const MAX_BARE_REP_COUNT = 50;

/** The confidence that an entry contains exercises. The values are ordered. */
export const EVIDENCE = { none: 0, probable: 1, certain: 2 };

/** A node of a file: a plan, a workout, a block, an exercise or a set, as its position decides. */
export interface Entry extends Reading {
  lineNumber: number;
  /** Returns the entry as the file has it, for a note or a message. */
  getText: () => string;
  children: Entry[];
  evidence: number;
  /** What the key of `children` says that they are. */
  childKind?: 'workouts' | 'steps' | 'sets';
  /** True if `name` is from a key such as `exercise`. */
  isExerciseName?: boolean;
  /** The key above the entry, or its `day` and `focus`. */
  label?: string;
  /** The value of a `type` key, which names an exercise that has no other name. */
  type?: string;
  /** What applies to each exercise in the entry, whatever its rounds. */
  defaults?: Facts;
  /** True under a key that is not a synonym, where it can be an exercise or any other property. */
  hasUnknownKey?: boolean;
  /** The reason to skip the entry. */
  error?: string;
}

export function createEntry(lineNumber: number, getText: () => string): Entry {
  return { lineNumber, getText, facts: {}, notes: [], flags: [], children: [], evidence: 0 };
}

export function raiseEvidence(entry: Entry, evidence: number): void {
  entry.evidence = Math.max(entry.evidence, evidence);
}

export function addChildren(entry: Entry, children: readonly Entry[]): Entry {
  for (const child of children) {
    entry.children.push(child);
    raiseEvidence(entry, child.evidence);
  }
  return entry;
}

export const hasEvidence = (entry: Entry) => entry.evidence > EVIDENCE.none;
export const hasTarget = (facts: Facts) => (facts.targets ?? facts.distance) !== undefined;
export const getDurationSec = (facts: Facts) => facts.targets?.[0]?.durationSec;
export const getAmount = (facts: Facts) => facts.targets?.[0]?.amount;

/** Returns one set's value of a list in `Facts`. The last value applies to all later sets. */
export const getSetValue = <Value>(values: readonly Value[] | undefined, setIndex: number) =>
  values?.[Math.min(setIndex, values.length - 1)];
