export * from './create-step';
export * from './create-workout';
export * from './expand-workout';
export * from './level-scale';
export * from './pyramid';
export * from './starter-workouts';
export * from './summarize-workout';
export * from './workout';
