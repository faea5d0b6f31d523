export * from './beat-scheduler';
export * from './pace';
