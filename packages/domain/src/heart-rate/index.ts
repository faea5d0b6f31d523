export * from './packet';
export * from './reconnect-policy';
export * from './samples';
export * from './zones';
