export { generateExerciseTrace, generateIdleTrace, generateWalkingTrace } from './generate-trace';
export { createRandomSource } from './random';
