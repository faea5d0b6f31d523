export * from './endpoints';
export * from './tables';
