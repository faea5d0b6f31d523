export { ExerciseIllustration } from './exercise-illustration';
