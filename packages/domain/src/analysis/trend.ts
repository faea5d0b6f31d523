import { formatCount } from '../common/numbers';
import type { AnalysisRequest } from './endpoints';
import {
  type Advice,
  type Finding,
  formatValue,
  getWeeklyTotals,
  joinPhrases,
  PRIORITIES,
  REPEAT_LAST_SESSION,
  START_EASY_WORKOUT,
} from './finding';
import {
  formatMeasure,
  hasFallen,
  hasRisen,
  isUnchanged,
  listChanges,
  listMeasures,
  type MeasureChange,
} from './measures';

const JUMP_PERCENT = 50;
/** Below this weekly time, even a doubling needs no recovery. */
const MIN_JUMP_ACTIVE_MINUTES = 45;
const MIN_BREAK_WEEK_COUNT = 2;
/** On a plateau, each measure's highest week is at most this multiple of its lowest. */
const MAX_PLATEAU_RATIO = 1.1;
const PLATEAU_WEEK_OFFSETS = [1, 2, 3];

function describeChange({ name, previousValue, value, unit }: MeasureChange): string {
  return `${name} from ${formatValue(previousValue)} to ${formatMeasure(value, unit)}`;
}

function describeChangeWithPercent(change: MeasureChange): string {
  const { percent } = change;
  if (percent === null || percent === 0) return describeChange(change);
  return `${describeChange(change)} (${percent > 0 ? '+' : '−'}${formatValue(Math.abs(percent))}%)`;
}

function describeLevel({ name, value, unit }: MeasureChange): string {
  return `${name} at ${formatMeasure(value, unit)}`;
}

function describeProgress({ name, value, previousValue, unit }: MeasureChange): string {
  return `${name} at ${formatValue(value)} of ${formatMeasure(previousValue, unit)}`;
}

function writeSentences(phrasesByLead: Record<string, string[]>): string[] {
  return Object.entries(phrasesByLead)
    .filter(([, phrases]) => phrases.length > 0)
    .map(([lead, phrases]) => `${lead}: ${joinPhrases(phrases, 'and')}.`);
}

/** Reps are left out, because they rise whenever the mix of exercises gets lighter. */
function findRecoveryAdvice(request: AnalysisRequest, weekOffset: number): Advice | null {
  const jump = listChanges(request, weekOffset).find(
    ({ unit, percent }) => unit !== null && percent !== null && percent >= JUMP_PERCENT,
  );
  const { activeMinutes } = getWeeklyTotals(request, weekOffset);
  if (jump === undefined || activeMinutes < MIN_JUMP_ACTIVE_MINUTES) return null;
  return {
    text: `keep your next session easy, to recover from the jump in ${jump.name}`,
    nextStep: START_EASY_WORKOUT,
    priority: PRIORITIES.recovery,
  };
}

function findSessionCountAdvice(request: AnalysisRequest): Advice | undefined {
  const { sessionCount } = getWeeklyTotals(request, 1);
  const missingCount = sessionCount - getWeeklyTotals(request, 0).sessionCount;
  if (missingCount <= 0) return undefined;
  return {
    text: `fit in ${formatCount(missingCount, 'more session')} to reach last week's ${formatValue(sessionCount)}`,
    nextStep: REPEAT_LAST_SESSION,
    priority: PRIORITIES.routine,
  };
}

/** Covers the cases in which last week has no session to compare with. */
function findFreshStart(request: AnalysisRequest): Finding {
  const emptyWeekCount = request.weeks.slice(1).findIndex((week) => week.sessionCount > 0);
  const priority = PRIORITIES.consistency;

  if (getWeeklyTotals(request, 0).sessionCount === 0) {
    return {
      sentences: ['Last week had no session either.'],
      advice: {
        text: 'ease back in with one short session',
        nextStep: START_EASY_WORKOUT,
        priority,
      },
    };
  }
  if (emptyWeekCount === -1 && !request.hasOlderSessions) {
    return { sentences: ['This is your first week, so it sets your baseline.'] };
  }
  const breakText =
    emptyWeekCount === -1
      ? `at least ${request.weeks.length - 1} weeks`
      : formatCount(emptyWeekCount, 'week');
  const sentences = [`You are back after ${breakText} without a session.`];
  if (emptyWeekCount !== -1 && emptyWeekCount < MIN_BREAK_WEEK_COUNT) return { sentences };
  const text = 'keep your next session lighter than before the break';
  return { sentences, advice: { text, nextStep: START_EASY_WORKOUT, priority } };
}

/** The week can still grow, so a lower total is progress toward last week's and not a decline. */
function compareCurrentWeek(request: AnalysisRequest): Finding {
  const hasStarted = getWeeklyTotals(request, 0).sessionCount > 0;
  const changes = hasStarted ? listChanges(request, 0) : [];
  return {
    sentences: writeSentences({
      'Already up on last week': changes.filter(hasRisen).map(describeChange),
      'Level with last week': changes.filter(isUnchanged).map(describeLevel),
      'On the way to last week': changes.filter(hasFallen).map(describeProgress),
    }),
    advice: findRecoveryAdvice(request, 0) ?? findSessionCountAdvice(request),
  };
}

function findPlateau(request: AnalysisRequest): Finding | null {
  const weeks = PLATEAU_WEEK_OFFSETS.map((weekOffset) => listMeasures(request, weekOffset));
  const ranges = listMeasures(request, 1)
    .map((measure, index) => {
      const values = weeks.map((measures) => measures[index]?.value ?? 0);
      return { ...measure, min: Math.min(...values), max: Math.max(...values) };
    })
    .filter(({ max }) => max > 0);
  if (ranges.some(({ min, max }) => max > min * MAX_PLATEAU_RATIO)) return null;
  return {
    sentences: writeSentences({
      'Steady for the three weeks before this one': ranges.map(({ name, min, max, unit }) =>
        min === max
          ? `${name} at ${formatMeasure(max, unit)}`
          : `${name} within ${formatValue(min)}–${formatMeasure(max, unit)}`,
      ),
    }),
    advice: {
      text: 'repeat your last session with a little more in it',
      nextStep: REPEAT_LAST_SESSION,
      priority: PRIORITIES.progression,
    },
  };
}

function compareCompleteWeeks(request: AnalysisRequest): Finding {
  const changes = listChanges(request, 1);
  return {
    sentences: writeSentences({
      'Up last week on the week before': changes.filter(hasRisen).map(describeChangeWithPercent),
      'Level last week with the week before': changes.filter(isUnchanged).map(describeLevel),
      'Down last week on the week before': changes.filter(hasFallen).map(describeChangeWithPercent),
    }),
    advice: findRecoveryAdvice(request, 1) ?? undefined,
  };
}

/** Compares every measure of the latest weeks. Until this week has a rise, it also looks back one. */
export function listTrendFindings(request: AnalysisRequest): Finding[] {
  if (getWeeklyTotals(request, 1).sessionCount === 0) return [findFreshStart(request)];
  const currentWeek = compareCurrentWeek(request);
  if (listChanges(request, 0).some(hasRisen)) return [currentWeek];
  return [currentWeek, findPlateau(request) ?? compareCompleteWeeks(request)];
}
