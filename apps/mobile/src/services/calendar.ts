export interface CalendarEntry {
  title: string;
  start: Date;
  end: Date;
  isAllDay: boolean;
  location: string;
  notes: string;
}

export interface Calendar {
  /**
   * Opens the system's form for a new calendar entry, which the user saves or discards. Rejects if
   * the phone has no calendar app or access is denied.
   */
  openEntryForm(entry: CalendarEntry): Promise<void>;
}
