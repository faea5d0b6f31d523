export * from './workout';
