/** Side in pixels of the letterboxed square that each camera frame is resized to. */
export const IMAGE_SIDE = 512;
export const IMAGE_PIXEL_COUNT = IMAGE_SIDE * IMAGE_SIDE;
export const CHANNEL_COUNT = 3;

export const DETECTOR_INPUT_SIDE = 224;
export const ANCHOR_COUNT = 2254;
/** Center, size and four keypoints. */
export const VALUES_PER_BOX = 12;

export const LANDMARK_INPUT_SIDE = 256;
export const HEATMAP_SIDE = 64;
/** The body's landmarks are followed by auxiliary ones, the first two of which locate the region. */
export const MODEL_LANDMARK_COUNT = 39;
/** x, y, z, visibility logit and presence logit. */
export const VALUES_PER_LANDMARK = 5;
export const VALUES_PER_WORLD_LANDMARK = 3;

export interface DetectorOutput {
  boxes: Float32Array;
  logits: Float32Array;
}

export interface LandmarkOutput {
  landmarks: Float32Array;
  poseScore: number;
  heatmap: Float32Array;
  worldLandmarks: Float32Array;
}

export interface ModelShapes {
  inputs: number[][];
  outputs: number[][];
}

const DETECTOR_SHAPES: ModelShapes = {
  inputs: [[1, DETECTOR_INPUT_SIDE, DETECTOR_INPUT_SIDE, CHANNEL_COUNT]],
  outputs: [
    [1, ANCHOR_COUNT, VALUES_PER_BOX],
    [1, ANCHOR_COUNT, 1],
  ],
};

const LANDMARK_MODEL_SHAPES: ModelShapes = {
  inputs: [[1, LANDMARK_INPUT_SIDE, LANDMARK_INPUT_SIDE, CHANNEL_COUNT]],
  outputs: [
    [1, MODEL_LANDMARK_COUNT * VALUES_PER_LANDMARK],
    [1, 1],
    [1, LANDMARK_INPUT_SIDE, LANDMARK_INPUT_SIDE, 1],
    [1, HEATMAP_SIDE, HEATMAP_SIDE, MODEL_LANDMARK_COUNT],
    [1, MODEL_LANDMARK_COUNT * VALUES_PER_WORLD_LANDMARK],
  ],
};

function createCropShapes(side: number): ModelShapes {
  return {
    inputs: [
      [IMAGE_PIXEL_COUNT, CHANNEL_COUNT],
      [side, 1],
      [1, side],
    ],
    outputs: [[side, side, CHANNEL_COUNT]],
  };
}

/** The output of each crop graph is the input of the model that follows it here. */
export const MODEL_SHAPES = {
  detectorCrop: createCropShapes(DETECTOR_INPUT_SIDE),
  detector: DETECTOR_SHAPES,
  landmarkCrop: createCropShapes(LANDMARK_INPUT_SIDE),
  landmarks: LANDMARK_MODEL_SHAPES,
};

export type ModelName = keyof typeof MODEL_SHAPES;

/** BlazePose's landmark model in two sizes with the same tensors. */
export type LandmarkModelVariant = 'full' | 'lite';

/** TFLite ignores an input of the wrong size, so a mismatch must be caught when a model loads. */
export function assertModelShapes(actual: ModelShapes, expected: ModelShapes): void {
  const actualText = JSON.stringify([actual.inputs, actual.outputs]);
  const expectedText = JSON.stringify([expected.inputs, expected.outputs]);
  if (actualText !== expectedText) {
    throw new Error(`model has tensor shapes ${actualText}, expected ${expectedText}`);
  }
}

function getTensor(buffers: readonly ArrayBufferLike[], index: number): Float32Array {
  'worklet';
  const buffer = buffers[index];
  if (buffer === undefined) {
    throw new Error(`output index ${index} is out of range for ${buffers.length} tensors`);
  }
  return new Float32Array(buffer);
}

export function readDetectorOutput(buffers: readonly ArrayBufferLike[]): DetectorOutput {
  'worklet';
  return { boxes: getTensor(buffers, 0), logits: getTensor(buffers, 1) };
}

/** Output 2, the segmentation mask, is not used. */
export function readLandmarkOutput(buffers: readonly ArrayBufferLike[]): LandmarkOutput {
  'worklet';
  return {
    landmarks: getTensor(buffers, 0),
    poseScore: getTensor(buffers, 1)[0]!,
    heatmap: getTensor(buffers, 3),
    worldLandmarks: getTensor(buffers, 4),
  };
}

export function computeSigmoid(logit: number): number {
  'worklet';
  return 1 / (1 + Math.exp(-logit));
}
