import type { PoseFrame } from '../landmarks/pose-frame';
import { createFrameTransform, type FrameTransform, type Size } from '../overlay/frame-transform';
import { createCrop, type Crop, prepareCropInputs, type SourceImage } from './crop';
import { decodeRegion } from './detection';
import { decodeLandmarks, decodeNextRegion, decodeWorldLandmarks } from './landmark-decoding';
import type { Region } from './region';
import {
  DETECTOR_INPUT_SIDE,
  IMAGE_SIDE,
  LANDMARK_INPUT_SIDE,
  type ModelName,
  readDetectorOutput,
  readLandmarkOutput,
} from './tensors';

const MIN_POSE_SCORE = 0.5;
const IMAGE_SIZE = { width: IMAGE_SIDE, height: IMAGE_SIDE };
const IMAGE_CENTER = { x: IMAGE_SIDE / 2, y: IMAGE_SIDE / 2 };
const IMAGE_REGION: Region = { center: IMAGE_CENTER, side: IMAGE_SIDE, cos: 1, sin: 0 };

export interface CameraImage extends SourceImage {
  /** Size of the upright frame before it was resized. */
  frameSize: Size;
  timestampMs: number;
}

/** State and buffers that last from frame to frame. Create it on the thread that uses it. */
export interface PoseTracker {
  detectorCrop: Crop;
  landmarkCrop: Crop;
  /** Where the previous frame's pose predicts the body; null while nobody is tracked. */
  region: Region | null;
}

/** Inference is the caller's, because it is synchronous on the phone and asynchronous in Node. */
interface InferenceRequest {
  modelName: ModelName;
  inputs: ArrayBuffer[];
  /** Consumes the model's output tensors and returns the next step. */
  resume: (outputs: ArrayBuffer[]) => TrackingStep;
}

type TrackingStep = InferenceRequest | PoseFrame;

export function createPoseTracker(): PoseTracker {
  'worklet';
  return {
    detectorCrop: createCrop(DETECTOR_INPUT_SIDE),
    landmarkCrop: createCrop(LANDMARK_INPUT_SIDE),
    region: null,
  };
}

function createEmptyFrame({ frameSize, timestampMs }: CameraImage): PoseFrame {
  'worklet';
  const { width, height } = frameSize;
  return { timestampMs, width, height, landmarks: null, worldLandmarks: null };
}

function createLetterbox(image: CameraImage): FrameTransform {
  'worklet';
  return createFrameTransform(image.frameSize, IMAGE_SIZE, { fit: 'contain', isMirrored: false });
}

function requestLandmarks(tracker: PoseTracker, image: CameraImage, region: Region): TrackingStep {
  'worklet';
  const letterbox = createLetterbox(image);
  const decodePose = (outputs: ArrayBuffer[]): PoseFrame => {
    const output = readLandmarkOutput(outputs);
    const isPresent = output.poseScore >= MIN_POSE_SCORE;
    tracker.region = isPresent ? decodeNextRegion(output, region) : null;
    if (!isPresent) return createEmptyFrame(image);
    return {
      ...createEmptyFrame(image),
      landmarks: decodeLandmarks(output, region, letterbox),
      worldLandmarks: decodeWorldLandmarks(output, region),
    };
  };
  return {
    modelName: 'landmarkCrop',
    inputs: prepareCropInputs(tracker.landmarkCrop, image, letterbox, region),
    resume: (inputs) => ({ modelName: 'landmarks', inputs, resume: decodePose }),
  };
}

function requestDetection(tracker: PoseTracker, image: CameraImage): TrackingStep {
  'worklet';
  const decodeDetection = (outputs: ArrayBuffer[]): TrackingStep => {
    const region = decodeRegion(readDetectorOutput(outputs));
    return region === null ? createEmptyFrame(image) : requestLandmarks(tracker, image, region);
  };
  return {
    modelName: 'detectorCrop',
    inputs: prepareCropInputs(tracker.detectorCrop, image, createLetterbox(image), IMAGE_REGION),
    resume: (inputs) => ({ modelName: 'detector', inputs, resume: decodeDetection }),
  };
}

/**
 * Returns the first step of finding the pose in `image`. Run each requested model and resume until
 * the step is a `PoseFrame`. The detector is requested only while nobody is tracked.
 */
export function startTracking(tracker: PoseTracker, image: CameraImage): TrackingStep {
  'worklet';
  return tracker.region === null
    ? requestDetection(tracker, image)
    : requestLandmarks(tracker, image, tracker.region);
}
