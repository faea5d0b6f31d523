import {
  assertModelShapes,
  CHANNEL_COUNT,
  createPoseTracker,
  DETECTOR_SHAPES,
  IMAGE_SIDE,
  LANDMARK_MODEL_SHAPES,
  startTracking,
} from '@fitness/pose/pipeline';
import { expect, it } from 'vitest';

import { loadNodeModels } from './node-models';

const models = await loadNodeModels();

it('loads a detector with the tensor shapes that the decoder expects', () => {
  expect(models.detector.shapes).toEqual(DETECTOR_SHAPES);
});

it('loads a landmark model with the tensor shapes that the decoder expects', () => {
  expect(models.landmarks.shapes).toEqual(LANDMARK_MODEL_SHAPES);
});

it('refuses a model with other tensor shapes', () => {
  expect(() => assertModelShapes(models.detector.shapes, LANDMARK_MODEL_SHAPES)).toThrow(
    /tensor shapes .*224.* expected .*256/,
  );
});

it('detects nobody in a grey image', async () => {
  const pixels = new Float32Array(IMAGE_SIDE * IMAGE_SIDE * CHANNEL_COUNT).fill(0.5);
  const image = { pixels, frameSize: { width: 768, height: 1024 }, timestampMs: 0 };
  let step = startTracking(createPoseTracker(), image);
  while ('modelName' in step) step = step.resume(await models[step.modelName].run(step.input));
  expect(step.landmarks).toBeNull();
});
