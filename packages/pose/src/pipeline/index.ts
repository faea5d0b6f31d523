export { createFrameRateMonitor } from './frame-rate-monitor';
export {
  ANCHOR_COUNT,
  assertModelShapes,
  CHANNEL_COUNT,
  DETECTOR_INPUT_SIDE,
  IMAGE_PIXEL_COUNT,
  IMAGE_SIDE,
  LANDMARK_INPUT_SIDE,
  MODEL_LANDMARK_COUNT,
  MODEL_SHAPES,
  VALUES_PER_BOX,
  VALUES_PER_LANDMARK,
} from './tensors';
export type { LandmarkModelVariant, ModelName, ModelShapes } from './tensors';
export { createPoseTracker, startTracking } from './tracker';
export type { CameraImage, PoseTracker } from './tracker';
