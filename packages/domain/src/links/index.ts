export * from './endpoints';
export * from './link';
