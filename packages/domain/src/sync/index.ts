export * from './endpoints';
export * from './tables';
export * from './validate-write';
