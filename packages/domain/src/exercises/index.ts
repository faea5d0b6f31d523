export * from './catalogue/exercises';
export * from './exercise';
export * from './exercise-reference';
export * from './search-exercises';
