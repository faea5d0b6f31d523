export * from './packet';
export * from './samples';
export * from './zones';
