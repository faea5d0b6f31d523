import { z } from 'zod';

import { clampToRange, sumBy } from '../../common/numbers';
import type { FitnessLevel } from '../../profile/profile';
import type { RunInterval } from '../../sessions/plan-fields';

/** Fixed, because it is the `workoutId` by which a run belongs to a plan. */
export const RUN_WORKOUT_ID = '71672e32-fbf8-4179-a0aa-d192a5b7334d';

const WARM_UP_SEC = 300;
const WALK_SEC_RANGE = { min: 60, max: 180 };
const WALK_INCREMENT_SEC = 30;
/** A workout may last this much longer than the plan's minutes. */
const MAX_DURATION_RATIO = 1.2;

/** A workout is described by its minutes of running, which change in this step. */
export const RUN_STEP_MINUTES = 2;
export const MIN_RUN_MINUTES = 4;
export const START_RUN_MINUTES: Record<FitnessLevel, number> = {
  beginner: 8,
  intermediate: 14,
  advanced: 20,
};

/** The number of runs into which the minutes of running divide. Beyond these it is one. */
const RUN_COUNTS: Record<number, number> = {
  4: 4,
  6: 6,
  8: 8,
  10: 5,
  12: 4,
  14: 4,
  16: 4,
  18: 3,
  20: 2,
  22: 2,
  24: 2,
};

export interface PlanRun {
  id: string;
  name: string;
  intervals: RunInterval[];
}

export function getMaxRunMinutes(planMinutes: number): number {
  const minutes = Math.min(planMinutes, planMinutes * MAX_DURATION_RATIO - WARM_UP_SEC / 60);
  return minutes - (minutes % RUN_STEP_MINUTES);
}

export function sumIntervalSec(intervals: readonly RunInterval[]): number {
  return sumBy(intervals, ({ durationSec }) => durationSec);
}

export function getRunMinutes(intervals: readonly RunInterval[]): number {
  return sumIntervalSec(intervals.filter(({ phase }) => phase === 'run')) / 60;
}

/** The walks and the cool-down take what the runs leave of `planMinutes`. */
export function buildPlanRun(runMinutes: number, planMinutes: number): PlanRun {
  const runCount = RUN_COUNTS[runMinutes] ?? 1;
  const totalWalkSec = (planMinutes - runMinutes) * 60 - WARM_UP_SEC;
  const walkSec = clampToRange(
    Math.floor(totalWalkSec / runCount / WALK_INCREMENT_SEC) * WALK_INCREMENT_SEC,
    WALK_SEC_RANGE,
  );
  const coolDownSec = totalWalkSec - (runCount - 1) * walkSec;
  const run: RunInterval = { phase: 'run', durationSec: (runMinutes * 60) / runCount };
  const intervals: RunInterval[] = [{ phase: 'warm-up', durationSec: WARM_UP_SEC }, run];
  for (let index = 1; index < runCount; index++)
    intervals.push({ phase: 'walk', durationSec: walkSec }, run);
  if (coolDownSec > 0) intervals.push({ phase: 'cool-down', durationSec: coolDownSec });
  return { id: RUN_WORKOUT_ID, name: runCount === 1 ? 'Steady run' : 'Run and walk', intervals };
}

const minutesSchema = z.coerce.number().int().min(MIN_RUN_MINUTES).max(120);

/** Parses the route parameters with which the recorder starts a run of a plan. */
export const planRunParametersSchema = z
  .object({ runMinutes: minutesSchema, planMinutes: minutesSchema })
  .transform(({ runMinutes, planMinutes }) => buildPlanRun(runMinutes, planMinutes));

/** Returns the interval in progress after `activeSec`, or null after the last. */
export function findInterval(intervals: readonly RunInterval[], activeSec: number) {
  let endSec = 0;
  for (const [index, interval] of intervals.entries()) {
    endSec += interval.durationSec;
    if (activeSec < endSec) return { ...interval, index, remainingSec: endSec - activeSec };
  }
  return null;
}
