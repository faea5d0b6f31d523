export { selectVisibleTallies } from './repository';
