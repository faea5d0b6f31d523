import type { Calendar, CalendarEntry } from '@/services/calendar';

/** Records each entry instead of opening a form. */
export function createFakeCalendar() {
  const entries: CalendarEntry[] = [];

  const calendar: Calendar = {
    async openEntryForm(entry) {
      entries.push(entry);
    },
  };

  return { ...calendar, getEntries: () => [...entries] };
}
