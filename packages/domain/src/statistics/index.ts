export * from './energy';
export * from './muscle-sets';
export * from './one-rep-max';
export * from './performances';
export * from './totals';
export * from './weeks';
