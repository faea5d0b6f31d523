export { createExerciseRecognizer, findMainExercise } from './exercise-recognizer';
export type { RecognizedSet } from './exercise-recognizer';
