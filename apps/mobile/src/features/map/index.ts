export { useJoinedEvents } from './events/event-queries';
export { EventRow } from './events/event-row';
