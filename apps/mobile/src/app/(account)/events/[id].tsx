export { EventScreen as default } from '@/features/map/events/event-screen';
