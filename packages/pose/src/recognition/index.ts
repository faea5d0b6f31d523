export { createExerciseRecognizer, findMainExercise, findSets } from './exercise-recognizer';
export type { ExerciseRecognizer, RecognizedSet } from './exercise-recognizer';
export { RECOGNIZED_EXERCISE_IDS } from './signatures';
