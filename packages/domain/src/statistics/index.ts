export * from './performances';
export * from './totals';
export * from './weeks';
