import { formatNumber } from '../common/numbers';
import type { NextStep } from './analysis';
import type { AnalysisRequest, WeeklyTotals } from './endpoints';

export interface Advice {
  text: string;
  nextStep: NextStep;
  /** An analysis ends with the advice that has the highest priority. */
  priority: number;
}

/** One observation of the analyser, with the advice that follows from it. */
export interface Finding {
  sentences: string[];
  advice?: Advice;
}

export const REPEAT_LAST_SESSION: NextStep = { action: 'repeatLastSession' };
export const START_EASY_WORKOUT: NextStep = { action: 'startEasyWorkout' };

export const PRIORITIES = {
  none: -1,
  routine: 0,
  progression: 1,
  balance: 2,
  nextLevel: 3,
  consistency: 4,
  recovery: 5,
};

const EMPTY_WEEK: WeeklyTotals = {
  sessionCount: 0,
  repCount: 0,
  tonnageKg: 0,
  activeMinutes: 0,
  distanceM: 0,
  hrAvg: null,
  exercises: [],
};

/** `weekOffset` 0 is the current, unfinished week, and 1 is last week. */
export function getWeeklyTotals(request: AnalysisRequest, weekOffset: number): WeeklyTotals {
  return request.weeks[weekOffset] ?? EMPTY_WEEK;
}

export function formatValue(value: number): string {
  return formatNumber(value, 2);
}

export function joinPhrases(phrases: readonly string[], conjunction: string): string {
  const leadingPhrases = phrases.slice(0, -1).join(', ');
  return [leadingPhrases, phrases.at(-1)].filter(Boolean).join(` ${conjunction} `);
}
