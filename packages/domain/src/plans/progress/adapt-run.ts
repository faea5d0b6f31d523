import { clampToRange } from '../../common/numbers';
import type { Session } from '../../sessions/session';
import {
  getMaxRunMinutes,
  getRunMinutes,
  MIN_RUN_MINUTES,
  RUN_STEP_MINUTES,
  sumIntervalSec,
} from '../workouts/run-stages';
import { type ChangeReason, NO_STREAK, type PlanContext, type PlanProgress } from './progress';
import { fitsVolumeLimit, recordVolume } from './volume-limit';

const BREAK_STEP_COUNT = 2;

export function listRunVolumes({ plan }: PlanContext, runMinutes: number): number[] {
  return plan.weekdays.map(() => runMinutes);
}

function changeRun(
  { plan }: PlanContext,
  progress: PlanProgress,
  stepCount: number,
  reason: ChangeReason,
): PlanProgress {
  const beforeMinutes = progress.runMinutes;
  const afterMinutes = clampToRange(beforeMinutes + stepCount * RUN_STEP_MINUTES, {
    min: MIN_RUN_MINUTES,
    max: getMaxRunMinutes(plan.minutes),
  });
  return {
    ...progress,
    runMinutes: afterMinutes,
    runStreak: stepCount === 0 ? { ...NO_STREAK, metCount: 1 } : NO_STREAK,
    runChange: { beforeMinutes, afterMinutes, reason },
  };
}

function fitsNextStep(context: PlanContext, progress: PlanProgress): boolean {
  const volumes = listRunVolumes(context, progress.runMinutes + RUN_STEP_MINUTES);
  return fitsVolumeLimit(progress.volumeHistory, {
    weekVolumes: volumes,
    fullVolumes: volumes,
    stepVolume: volumes.length * RUN_STEP_MINUTES,
  });
}

/** A run meets its target if it lasts to the end of its last running interval. */
export function adaptRun(
  context: PlanContext,
  previous: PlanProgress,
  session: Session,
): PlanProgress {
  const { plannedIntervals, activeSec, effortRating } = session;
  if (!plannedIntervals) return previous;
  const runMinutes = getRunMinutes(plannedIntervals);
  const progress = {
    ...previous,
    runMinutes,
    volumeHistory: recordVolume(
      previous.volumeHistory,
      previous.weekSessionDays.length,
      runMinutes,
    ),
  };
  const requiredSec = sumIntervalSec(plannedIntervals.filter(({ phase }) => phase !== 'cool-down'));
  const isTooEasy = effortRating === 'too-easy';

  if (activeSec < requiredSec) return changeRun(context, progress, -1, 'missed');
  if (effortRating === 'too-hard') return changeRun(context, progress, -1, 'too-hard');
  if (runMinutes >= getMaxRunMinutes(context.plan.minutes))
    return changeRun(context, progress, 0, 'hardest');
  if (!isTooEasy && progress.runStreak.metCount === 0)
    return changeRun(context, progress, 0, 'met-once');
  if (!fitsNextStep(context, progress)) return changeRun(context, progress, 0, 'weekly-limit');
  return changeRun(context, progress, 1, isTooEasy ? 'too-easy' : 'met-twice');
}

export function stepBackRun(context: PlanContext, progress: PlanProgress): PlanProgress {
  return changeRun(context, progress, -BREAK_STEP_COUNT, 'break');
}
