export { createPreviewTransform, getUprightSize, invertTransform } from './frame-transform';
export type { Point, Size } from './frame-transform';
export { SKELETON_BONES, SKELETON_JOINTS } from './skeleton';
export type { BodyPart } from './skeleton';
export { createPoseProjector } from './view-pose';
export type { ViewPose } from './view-pose';
