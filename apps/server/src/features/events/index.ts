export { selectVisibleEvents } from './queries';
