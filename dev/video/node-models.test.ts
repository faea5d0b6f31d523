import {
  assertModelShapes,
  CHANNEL_COUNT,
  createPoseTracker,
  IMAGE_PIXEL_COUNT,
  MODEL_SHAPES,
  startTracking,
} from '@fitness/pose/pipeline';
import { expect, it } from 'vitest';

import { loadNodeModels } from './node-models';

const models = await loadNodeModels();

it.each(Object.keys(MODEL_SHAPES))('loads %s with the expected tensor shapes', (modelName) => {
  expect(models[modelName].shapes).toEqual(MODEL_SHAPES[modelName]);
});

it('loads a lite landmark model with the tensor shapes of the full one', async () => {
  expect((await loadNodeModels('lite')).landmarks.shapes).toEqual(MODEL_SHAPES.landmarks);
});

it('rejects a model with other tensor shapes', () => {
  expect(() => assertModelShapes(models.detector.shapes, MODEL_SHAPES.landmarks)).toThrow(
    /tensor shapes .*224.* expected .*256/,
  );
});

it('detects nobody in a grey image', async () => {
  const pixels = new Uint8Array(IMAGE_PIXEL_COUNT * CHANNEL_COUNT).fill(128).buffer;
  const image = { pixels, frameSize: { width: 768, height: 1024 }, timestampMs: 0 };
  let step = startTracking(createPoseTracker(), image);
  while ('modelName' in step) step = step.resume(await models[step.modelName].run(step.inputs));
  expect(step.landmarks).toBeNull();
});
