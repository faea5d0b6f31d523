export * from './label-sheet';
export * from './load';
export * from './scan-filter';
export * from './weight-code';
