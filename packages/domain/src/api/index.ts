export * from './endpoint';
export * from './errors';
export * from './issues';
export * from './request-path';
export * from './schemas';
