export { useExportWorkout } from './use-export-workout';
