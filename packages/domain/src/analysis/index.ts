export * from './analysis';
export * from './endpoints';
export * from './write-analysis';
export * from './weekly-bests';
