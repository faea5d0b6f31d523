export { createRepJudge, judgeReps } from './rep-judge';
export type { RepJudge } from './rep-judge';
export { findStandardId } from './standard-exercises';
export type { StandardId } from './standards';
export type { InvalidReason, JudgedRep } from './types';
