import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { parseCalendarDate } from '@fitness/domain/events';
import type { Period } from '@fitness/domain/statistics';

import type { LocalStore } from '@/data/store/local-store';

interface HistoryScope {
  /** The first date of the month that the calendar shows. */
  month: string;
  selectedDate: string | null;
  maxCount: number;
}

const getDay = (start: Date): Period => ({ start, end: addDays(start, 1) });

/** Reads the active days of `month`, and the sessions of the selected day or up to the end of `month`. */
export function readHistory(store: LocalStore, { month, selectedDate, maxCount }: HistoryScope) {
  const monthStart = parseCalendarDate(month);
  const days = Array.from({ length: getDaysInMonth(monthStart) }, (_, index) =>
    getDay(addDays(monthStart, index)),
  );
  const listedPeriod = selectedDate
    ? getDay(parseCalendarDate(selectedDate))
    : { start: new Date(0), end: addMonths(monthStart, 1) };
  return {
    hasSessions: store.sessions.listRecentSessions(1).length > 0,
    activeDays: store.totals.listTotals(days).filter((totals) => totals.sessionCount > 0),
    sessions: store.sessions.listSessionsInPeriod(listedPeriod, maxCount),
  };
}
