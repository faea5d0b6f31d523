export * from './exercise-history';
export * from './label-sheet';
export * from './load';
export * from './scan-filter';
export * from './weight-code';
export * from './weight-progression';
