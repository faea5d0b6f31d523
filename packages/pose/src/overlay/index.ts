export {
  createFrameTransform,
  createPreviewTransform,
  getUprightSize,
  invertTransform,
} from './frame-transform';
export type { Point, Size } from './frame-transform';
export { createSkeletonPaths } from './skeleton-paths';
export type { SkeletonPaths } from './skeleton-paths';
export { createPoseProjector } from './view-pose';
export type { ViewPose } from './view-pose';
