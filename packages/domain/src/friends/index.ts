export * from './endpoints';
export * from './friend-code';
export * from './friendship';
