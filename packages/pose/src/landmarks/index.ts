export { LANDMARK_COUNT, LANDMARK_INDEX, MIN_VISIBILITY } from './pose-frame';
export type { BodySide, Landmark, PoseFrame, WorldLandmark } from './pose-frame';
export { mirrorFrame } from './mirror-frame';
