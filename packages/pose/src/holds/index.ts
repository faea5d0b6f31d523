export { createHoldDetector, measureHoldMs } from './hold-detector';
export type { HoldDetector } from './hold-detector';
export { isHoldId } from './hold-poses';
export type { HoldId } from './hold-poses';
