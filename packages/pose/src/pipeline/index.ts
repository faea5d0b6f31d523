export {
  ANCHOR_COUNT,
  assertModelShapes,
  CHANNEL_COUNT,
  DETECTOR_SHAPES,
  IMAGE_SIDE,
  LANDMARK_INPUT_SIDE,
  LANDMARK_MODEL_SHAPES,
  MODEL_LANDMARK_COUNT,
  VALUES_PER_BOX,
  VALUES_PER_LANDMARK,
} from './tensors';
export type { ModelShapes } from './tensors';
export { createPoseTracker, startTracking } from './tracker';
export type { CameraImage, PoseTracker } from './tracker';
