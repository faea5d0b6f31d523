export * from './describe-notification';
export * from './endpoints';
export * from './notification';
