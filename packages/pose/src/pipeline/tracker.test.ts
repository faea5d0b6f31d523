import { describe, expect, it } from 'vitest';

import {
  createDetectorOutputs,
  createLandmarkOutputs,
  createCoordinateImage,
  UPRIGHT_DETECTION,
} from '../../../../dev/pose-generator/sample-tensors';
import { HEATMAP_SIDE, MODEL_LANDMARK_COUNT } from './tensors';
import { createPoseTracker, type PoseTracker, startTracking } from './tracker';

const IMAGE = {
  pixels: createCoordinateImage(),
  frameSize: { width: 600, height: 1200 },
  timestampMs: 40,
};
const DEFAULT_OUTPUTS = {
  detector: createDetectorOutputs([UPRIGHT_DETECTION]),
  landmarks: createLandmarkOutputs(),
};

function trackFrame(tracker: PoseTracker, outputs: Partial<typeof DEFAULT_OUTPUTS> = {}) {
  const modelNames: string[] = [];
  const inputs: Float32Array[] = [];
  let step = startTracking(tracker, IMAGE);
  while ('modelName' in step) {
    modelNames.push(step.modelName);
    inputs.push(new Float32Array(step.input));
    step = step.resume({ ...DEFAULT_OUTPUTS, ...outputs }[step.modelName]);
  }
  return { frame: step, modelNames, inputs };
}

describe('tracking', () => {
  it('runs the detector only until a person is tracked', () => {
    const tracker = createPoseTracker();
    expect(trackFrame(tracker).modelNames).toEqual(['detector', 'landmarks']);
    expect(trackFrame(tracker).modelNames).toEqual(['landmarks']);
  });

  it('runs the detector again after the pose score falls below 0.5', () => {
    const tracker = createPoseTracker();
    trackFrame(tracker);
    trackFrame(tracker, { landmarks: createLandmarkOutputs({ poseScore: 0.4 }) });
    expect(trackFrame(tracker).modelNames).toEqual(['detector', 'landmarks']);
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

  it('reuses the input buffer of the landmark model', () => {
    const tracker = createPoseTracker();
    expect(trackFrame(tracker).inputs[1]?.buffer).toBe(trackFrame(tracker).inputs[0]?.buffer);
  });

  it("scales the detector's input to the range from -1 to 1", () => {
    const [input] = trackFrame(createPoseTracker()).inputs;
    const [letterboxBlue, centerBlue] = [input![2], input![112 * 3 + 2]];
    expect([letterboxBlue, centerBlue]).toEqual([-1, 1]);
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
