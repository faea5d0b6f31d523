import { describe, expect, it } from 'vitest';

import {
  createDetectorOutputs,
  createLandmarkOutputs,
  UPRIGHT_DETECTION,
} from '../../../../dev/pose-generator/sample-tensors';
import { HEATMAP_SIDE, MODEL_LANDMARK_COUNT } from './tensors';
import { createPoseTracker, type PoseTracker, startTracking } from './tracker';

const IMAGE = {
  pixels: new ArrayBuffer(0),
  frameSize: { width: 600, height: 1200 },
  timestampMs: 40,
};
const DEFAULT_OUTPUTS = {
  detectorCrop: [new ArrayBuffer(0)],
  landmarkCrop: [new ArrayBuffer(0)],
  detector: createDetectorOutputs([UPRIGHT_DETECTION]),
  landmarks: createLandmarkOutputs(),
};
const ALL_MODEL_NAMES = ['detectorCrop', 'detector', 'landmarkCrop', 'landmarks'];

function trackFrame(tracker: PoseTracker, outputs: Partial<typeof DEFAULT_OUTPUTS> = {}) {
  const modelNames: string[] = [];
  const inputs: Record<string, ArrayBuffer[]> = {};
  let step = startTracking(tracker, IMAGE);
  while ('modelName' in step) {
    modelNames.push(step.modelName);
    inputs[step.modelName] = step.inputs;
    step = step.resume({ ...DEFAULT_OUTPUTS, ...outputs }[step.modelName]);
  }
  return { frame: step, modelNames, inputs };
}

describe('tracking', () => {
  it('runs the detector only until a person is tracked', () => {
    const tracker = createPoseTracker();
    expect(trackFrame(tracker).modelNames).toEqual(ALL_MODEL_NAMES);
    expect(trackFrame(tracker).modelNames).toEqual(['landmarkCrop', 'landmarks']);
  });

  it('runs the detector again after the pose score falls below 0.5', () => {
    const tracker = createPoseTracker();
    trackFrame(tracker);
    trackFrame(tracker, { landmarks: createLandmarkOutputs({ poseScore: 0.4 }) });
    expect(trackFrame(tracker).modelNames).toEqual(ALL_MODEL_NAMES);
  });

  it('returns a frame without landmarks when nobody is detected', () => {
    const { frame } = trackFrame(createPoseTracker(), { detector: createDetectorOutputs([]) });
    expect(frame).toEqual({
      timestampMs: 40,
      width: 600,
      height: 1200,
      landmarks: null,
      worldLandmarks: null,
    });
  });

  it("passes each crop graph's output to its model", () => {
    const { inputs } = trackFrame(createPoseTracker());
    expect(inputs.detector).toBe(DEFAULT_OUTPUTS.detectorCrop);
    expect(inputs.landmarks).toBe(DEFAULT_OUTPUTS.landmarkCrop);
  });
});

describe('decoding', () => {
  it('normalises landmarks to the frame instead of the letterboxed image', () => {
    const landmarks = createLandmarkOutputs({ position: { x: 0.375, y: 0.25 } });
    const [x, y] = trackFrame(createPoseTracker(), { landmarks }).frame.landmarks![0]!;
    expect([x, y]).toEqual([expect.closeTo(0.25), expect.closeTo(0.25)]);
  });

  it('converts visibility logits to probabilities', () => {
    expect(trackFrame(createPoseTracker()).frame.landmarks![0]![3]).toBeCloseTo(0.982);
  });

  it('moves a landmark to the nearby peak of its heatmap', () => {
    const landmarks = createLandmarkOutputs();
    new Float32Array(landmarks[3]!)[(34 * HEATMAP_SIDE + 32) * MODEL_LANDMARK_COUNT] = 5;
    const [, y] = trackFrame(createPoseTracker(), { landmarks }).frame.landmarks![0]!;
    expect(y).toBeCloseTo(34 / HEATMAP_SIDE, 3);
  });

  it('rotates world landmarks with the region', () => {
    const detector = createDetectorOutputs([{ ...UPRIGHT_DETECTION, scalePoint: { x: 80, y: 0 } }]);
    const [x, y] = trackFrame(createPoseTracker(), { detector }).frame.worldLandmarks![0]!;
    expect([x, y]).toEqual([expect.closeTo(0.5), expect.closeTo(0.1)]);
  });
});
