export * from './calendar';
export * from './endpoints';
export * from './event';
