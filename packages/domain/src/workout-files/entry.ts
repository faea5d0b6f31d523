import type { WeightUnit } from '../common/units';
import type { WorkoutFormat } from '../workouts/workout';

/** What one set asks for. */
export interface Target {
  repCount?: number;
  durationSec?: number;
  /** A number without a unit: reps, or seconds for a hold. */
  amount?: number;
  isOpen?: boolean;
}

/** A `value` of 0 is no weight. */
export interface Weight {
  value: number;
  unit: WeightUnit | null;
}

/** What a line or a mapping states. A list holds one value for all sets, or one for each. */
export interface Facts {
  targets?: Target[];
  weights?: Weight[];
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
  restBetweenExercisesSec?: number;
  weightUnit?: WeightUnit;
  bpm?: number;
  section?: 'warmUp' | 'coolDown';
  isInterleaved?: boolean;
  /** Neighbours with the same id form a superset. */
  groupId?: string;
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
  facts: Facts;
  notes: string[];
  /** A message for each doubtful or inexact reading, which the preview shows. */
  flags: string[];
}

/** How sure it is that an entry holds exercises. The values are ordered. */
export const EVIDENCE = { none: 0, probable: 1, certain: 2 };

/** A node of a file: a plan, a workout, a block, an exercise or a set. Its position decides which. */
export interface Entry extends Reading {
  lineNumber: number;
  /** The entry as the file has it, for a note or a message. */
  getText: () => string;
  name: string | null;
  /** The value of an `exercise` key. */
  exerciseName: string | null;
  /** The key above the entry, or its `day` and `focus`. */
  label: string | null;
  /** The value of a `type` key, which names an exercise that has no other name. */
  type: string | null;
  children: Entry[];
  /** What the key of `children` says that they are. */
  childKind: 'workouts' | 'steps' | 'sets' | null;
  /** What the entry's `defaults` give to each exercise in it. */
  defaults: Facts;
  /** True under a key that is no synonym, where it can be an exercise or any other property. */
  hasUnknownKey: boolean;
  evidence: number;
  /** The reason to skip the entry. */
  error: string | null;
}

export function createEntry(lineNumber: number, getText: () => string): Entry {
  return {
    lineNumber,
    getText,
    name: null,
    exerciseName: null,
    label: null,
    type: null,
    facts: {},
    notes: [],
    flags: [],
    children: [],
    childKind: null,
    defaults: {},
    hasUnknownKey: false,
    evidence: EVIDENCE.none,
    error: null,
  };
}

export function hasTarget({ targets, distance }: Facts): boolean {
  return targets !== undefined || distance !== undefined;
}

/** Returns the value of a list in `Facts` for one set. The last value applies to all later sets. */
export function getSetValue<Value>(
  values: readonly Value[] | undefined,
  setIndex: number,
): Value | undefined {
  return values?.[Math.min(setIndex, values.length - 1)];
}
