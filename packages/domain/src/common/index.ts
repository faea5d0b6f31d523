export * from './backoff';
export * from './geometry';
export * from './numbers';
export * from './schemas';
export * from './search-text';
export * from './time-zone';
export * from './units';
