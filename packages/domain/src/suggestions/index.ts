export * from './suggest-workout';
