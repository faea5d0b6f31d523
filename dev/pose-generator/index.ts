export { generateExerciseTrace, generateIdleTrace } from './generate-trace';
export { generateHoldTrace } from './hold-traces';
export { createRandomSource } from './random';
export { tiltPoint } from './render-trace';
