import type { AnalysisRequest, WeeklyTotals } from './endpoints';

/** One observation of the analyser, with the advice that follows from it. */
export interface Finding {
  sentence: string;
  advice: string;
  /** An analysis ends with the advice of its finding with the highest priority. */
  priority: number;
}

export const PRIORITIES = {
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

export function formatAmount(amount: number, singular: string, plural = `${singular}s`): string {
  return `${amount.toLocaleString('en-US')} ${amount === 1 ? singular : plural}`;
}

export function joinPhrases(phrases: readonly string[], conjunction: string): string {
  const leadingPhrases = phrases.slice(0, -1).join(', ');
  return [leadingPhrases, phrases.at(-1)].filter(Boolean).join(` ${conjunction} `);
}
