export { isEventVisibleTo, selectVisibleEvents } from './queries';
