export {
  assertModelShapes,
  CHANNEL_COUNT,
  DETECTOR_SHAPES,
  IMAGE_SIDE,
  LANDMARK_MODEL_SHAPES,
} from './tensors';
export type { ModelShapes } from './tensors';
export { createPoseTracker, startTracking } from './tracker';
export type { CameraImage, PoseTracker } from './tracker';
