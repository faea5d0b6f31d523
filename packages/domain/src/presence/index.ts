export * from './endpoints';
export * from './presence-cell';
export * from './presence-source';
export * from './presence-summary';
