import type { WeightUnit } from '../../common/units';
import type { FirstWeekday } from '../../profile/profile';
import { type DayNumber, getWeekStart, parseDay } from '../schedule/days';
import type { TrainingPlan } from '../training-plan';
import { listWorkoutLayouts, type WorkoutLayout } from '../workouts/layout';
import {
  type Prescription,
  type Prescriptions,
  resolveStartTargets,
} from '../workouts/prescription';
import { START_RUN_MINUTES } from '../workouts/run-stages';
import type { Track, TrackId } from '../workouts/tracks';
import type { Verdict } from './outcome';
import { EMPTY_VOLUME_HISTORY, type VolumeHistory } from './volume-limit';

export const BLOCK_WEEK_COUNT = 4;

export interface PlanPreferences {
  firstWeekday: FirstWeekday;
  weightUnit: WeightUnit;
}

export interface PlanContext extends PlanPreferences {
  plan: TrainingPlan;
  /** Empty for a running plan and for a rotation. */
  layouts: WorkoutLayout[];
  /** The distinct tracks of `layouts`. */
  tracks: Track[];
}

export function createPlanContext(plan: TrainingPlan, preferences: PlanPreferences): PlanContext {
  const { firstWeekday, weightUnit } = preferences;
  const hasLayouts = plan.goal !== 'first-5k' && plan.goal !== 'rotation';
  const layouts = hasLayouts ? listWorkoutLayouts(plan) : [];
  const tracksById = new Map(
    layouts.flatMap(({ tracks }) => tracks).map((track) => [track.id, track]),
  );
  return { plan, firstWeekday, weightUnit, layouts, tracks: [...tracksById.values()] };
}

/** Why work changed, or why it stayed the same. */
export type ChangeReason =
  | Verdict
  | 'met-once'
  | 'met-twice'
  | 'short-twice'
  | 'too-easy'
  | 'too-hard'
  | 'weekly-limit'
  | 'hardest'
  | 'variant-changed'
  | 'break'
  | 'test';

export interface TrackChange {
  track: Track;
  before: Prescription;
  after: Prescription;
  reason: ChangeReason;
}

export interface RunChange {
  beforeMinutes: number;
  afterMinutes: number;
  reason: ChangeReason;
}

/** The consecutive sessions that met the current target, or that fell short of it. */
export interface Streak {
  metCount: number;
  shortCount: number;
}

export const NO_STREAK: Streak = { metCount: 0, shortCount: 0 };

/** What the sessions so far lead to. It is derived, and never stored. */
export interface PlanProgress {
  prescriptions: Prescriptions;
  trackStreaks: Partial<Record<TrackId, Streak>>;
  /** The latest decision about each track. */
  trackChanges: Partial<Record<TrackId, TrackChange>>;
  runMinutes: number;
  runStreak: Streak;
  runChange: RunChange | null;
  volumeHistory: VolumeHistory;
  /** The number of earlier weeks with a session. */
  weekIndex: number;
  weekStart: DayNumber;
  /** The days of this week's sessions, oldest first. */
  weekSessionDays: DayNumber[];
  lastSession: { day: DayNumber; workoutId: string | null } | null;
  /** True once the break since `lastSession` has made the work easier. */
  isAfterBreak: boolean;
}

export function createInitialProgress({ plan, firstWeekday, tracks }: PlanContext): PlanProgress {
  return {
    prescriptions: resolveStartTargets(plan.startTargets ?? [], tracks),
    trackStreaks: {},
    trackChanges: {},
    runMinutes: START_RUN_MINUTES[plan.level],
    runStreak: NO_STREAK,
    runChange: null,
    volumeHistory: EMPTY_VOLUME_HISTORY,
    weekIndex: 0,
    weekStart: getWeekStart(parseDay(plan.startDate), firstWeekday),
    weekSessionDays: [],
    lastSession: null,
    isAfterBreak: false,
  };
}

/** The last week of a block is lighter. */
export function isLightWeek(weekIndex: number): boolean {
  return weekIndex % BLOCK_WEEK_COUNT === BLOCK_WEEK_COUNT - 1;
}
