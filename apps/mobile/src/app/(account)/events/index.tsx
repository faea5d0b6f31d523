export { EventCalendarScreen as default } from '../../../features/events/event-calendar-screen';
