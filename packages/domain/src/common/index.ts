export * from './backoff';
export * from './geometry';
export * from './numbers';
export * from './qr-code';
export * from './schemas';
export * from './search-text';
export * from './units';
