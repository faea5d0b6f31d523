export { PoseCamera } from './pose-camera';
export { type CameraState, useCamera } from './use-camera';
export type { SkeletonHighlight } from './skeleton-overlay';
