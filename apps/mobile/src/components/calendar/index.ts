export { type DayMark, MonthCalendar } from './month-calendar';
