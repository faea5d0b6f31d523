export * from './create-session';
export * from './recording';
export * from './session';
export * from './totals';
