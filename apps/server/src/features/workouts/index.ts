export { findSharedWorkoutName } from './repository';
