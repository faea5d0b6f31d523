export { createTokenPair } from './refresh-tokens';
export { findOrCreateUser } from './users';
