export { EventCalendarScreen as default } from '@/features/map/events/event-calendar-screen';
