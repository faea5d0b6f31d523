export { generateExerciseTrace, generateIdleTrace } from './generate-trace';
export { createRandomSource } from './random';
