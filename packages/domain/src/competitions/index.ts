export * from './competition';
export * from './endpoints';
export * from './errors';
export * from './leaderboard';
export * from './socket-protocol';
export * from './state';
