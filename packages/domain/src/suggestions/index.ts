export * from './suggest-outdoor-session';
export * from './suggest-workout';
