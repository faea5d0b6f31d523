import type { AnalysisRequest } from './endpoints';
import { type Finding, formatAmount, getWeeklyTotals, PRIORITIES } from './finding';
import { compareVolume, isSameVolume, isSteady, type VolumeChange } from './volume';

const JUMP_PERCENT = 50;
/** Below this weekly time, even a doubling needs no recovery. */
const MIN_JUMP_ACTIVE_MINUTES = 45;
const MIN_BREAK_WEEK_COUNT = 2;

function describeRise(
  { measureName, percent }: VolumeChange,
  activeMinutes: number,
  sentence: string,
): Finding {
  if (percent >= JUMP_PERCENT && activeMinutes >= MIN_JUMP_ACTIVE_MINUTES) {
    return {
      sentence: `${sentence}, which is a big jump.`,
      advice: 'take a rest day to recover, and keep the session after it easy',
      priority: PRIORITIES.recovery,
    };
  }
  return {
    sentence: `${sentence}.`,
    advice: `hold this ${measureName} for another week before you add more`,
    priority: PRIORITIES.routine,
  };
}

/** Covers the cases in which last week has no session to compare with. */
function findFreshStart(request: AnalysisRequest): Finding | null {
  if (getWeeklyTotals(request, 1).sessionCount > 0) return null;
  const emptyWeekCount = request.weeks.slice(1).findIndex((week) => week.sessionCount > 0);
  const priority = PRIORITIES.consistency;

  if (getWeeklyTotals(request, 0).sessionCount === 0) {
    return {
      sentence: 'There was none last week either.',
      advice: 'ease back in with one short session',
      priority,
    };
  }
  if (emptyWeekCount === -1 && !request.hasOlderSessions) {
    return {
      sentence: 'This is your first week, so it sets your baseline.',
      advice: 'repeat the same number of sessions next week',
      priority,
    };
  }
  const breakText =
    emptyWeekCount === -1 ? 'a long break' : `${formatAmount(emptyWeekCount, 'week')} off`;
  const isLongBreak = emptyWeekCount === -1 || emptyWeekCount >= MIN_BREAK_WEEK_COUNT;
  return {
    sentence: `You are back after ${breakText}.`,
    advice: isLongBreak
      ? 'keep your next two sessions lighter than before the break'
      : 'return to your usual number of sessions',
    priority,
  };
}

function findCurrentRise(request: AnalysisRequest): Finding | null {
  const currentWeek = getWeeklyTotals(request, 0);
  const change = compareVolume(currentWeek, getWeeklyTotals(request, 1));
  if (change === null || change.percent < 0 || isSteady(change.percent)) return null;
  const sentence = `Your ${change.measureName} is already ${change.percent}% above last week`;
  return describeRise(change, currentWeek.activeMinutes, sentence);
}

function findPlateau(request: AnalysisRequest): Finding | null {
  const isPlateauFrom = (weekOffset: number) =>
    [1, 2].every((distance) =>
      isSameVolume(
        getWeeklyTotals(request, weekOffset),
        getWeeklyTotals(request, weekOffset + distance),
      ),
    );
  if (!isPlateauFrom(0) && !isPlateauFrom(1)) return null;
  return {
    sentence: 'Your volume has stayed level for three weeks.',
    advice: 'add two reps to each set, or five minutes to one session',
    priority: PRIORITIES.progression,
  };
}

/** Compares the last two complete weeks, because the current week can still grow. */
function findCompletedChange(request: AnalysisRequest): Finding | null {
  const lastWeek = getWeeklyTotals(request, 1);
  const change = compareVolume(lastWeek, getWeeklyTotals(request, 2));
  if (change === null || isSteady(change.percent)) return null;
  const { measureName, percent } = change;
  const sentence = `Last week your ${measureName} was ${Math.abs(percent)}% ${percent > 0 ? 'above' : 'below'} the week before`;
  if (percent > 0) return describeRise(change, lastWeek.activeMinutes, sentence);
  return {
    sentence: `${sentence}.`,
    advice: 'plan one more session than last week, even a short one',
    priority: PRIORITIES.consistency,
  };
}

function describeWeekInProgress(request: AnalysisRequest): Finding {
  const [currentWeek, lastWeek] = [getWeeklyTotals(request, 0), getWeeklyTotals(request, 1)];
  const missingSessionCount = lastWeek.sessionCount - currentWeek.sessionCount;
  return {
    sentence: isSameVolume(currentWeek, lastWeek)
      ? 'You have matched last week.'
      : `Last week had ${formatAmount(lastWeek.sessionCount, 'session')}, and this week is not over yet.`,
    advice:
      missingSessionCount > 0
        ? `fit in ${formatAmount(missingSessionCount, 'more session')} to match last week`
        : 'keep the same rhythm next week',
    priority: PRIORITIES.routine,
  };
}

/** Returns the one finding that best describes where the training volume is heading. */
export function findTrend(request: AnalysisRequest): Finding {
  return (
    findFreshStart(request) ??
    findCurrentRise(request) ??
    findPlateau(request) ??
    findCompletedChange(request) ??
    describeWeekInProgress(request)
  );
}
