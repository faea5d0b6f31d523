import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { createCrop, prepareCropInputs } from '../../packages/pose/src/pipeline/crop';
import { createRegion, projectFromRegion } from '../../packages/pose/src/pipeline/region';
import { IMAGE_PIXEL_COUNT, IMAGE_SIDE } from '../../packages/pose/src/pipeline/tensors';
import { loadNodeModels } from '../video/node-models';
import { createCropGraphs } from './crop-graph';

const NO_LETTERBOX = { scaleX: IMAGE_SIDE, scaleY: IMAGE_SIDE, offsetX: 0, offsetY: 0 };
const HIP_CENTER = { x: 250, y: 260 };
const UPRIGHT_REGION = createRegion(HIP_CENTER, { x: 250, y: 180 });
const CROP_SIDE = 256;

const models = await loadNodeModels();

/** Each pixel holds half its x and y as red and green, and 255 as blue. */
const PIXELS = new Uint8Array(IMAGE_PIXEL_COUNT * 3);
for (let index = 0; index < IMAGE_PIXEL_COUNT; index++) {
  PIXELS.set([(index % IMAGE_SIDE) / 2, index / IMAGE_SIDE / 2, 255], index * 3);
}

async function cropRegion(region, options = {}) {
  const { modelName = 'landmarkCrop', letterbox = NO_LETTERBOX, isUpsideDown } = options;
  const crop = createCrop(models[modelName].shapes.outputs[0][0]);
  const image = { pixels: PIXELS.buffer, isUpsideDown };
  const [output] = await models[modelName].run(prepareCropInputs(crop, image, letterbox, region));
  return new Float32Array(output);
}

/** Returns the image position that a pixel of the landmark crop shows, within one pixel. */
function readPixel(values, column, row) {
  const [red, green, blue] = values.subarray((row * CROP_SIDE + column) * 3);
  const decode = (value) => Math.round(value * 255) * 2 + 1;
  return { x: decode(red), y: decode(green), isBlack: blue === 0 };
}

it.each(Object.entries(createCropGraphs()))('%s is up to date', (fileName, content) => {
  const fileUrl = new URL(`../../packages/pose/models/${fileName}`, import.meta.url);
  expect(new Uint8Array(readFileSync(fileUrl))).toEqual(content);
});

describe.each([
  ['upright', { x: 250, y: 180 }],
  ['with the head to the right', { x: 330, y: 260 }],
  ['upside down', { x: 250, y: 340 }],
  ['with the head to the left', { x: 170, y: 260 }],
])('the crop of a body that is %s', (_name, scalePoint) => {
  const region = createRegion(HIP_CENTER, scalePoint);

  it('has the head above the hips', async () => {
    const { x, y } = readPixel(await cropRegion(region), 128, 25);
    expect(Math.hypot(x - scalePoint.x, y - scalePoint.y)).toBeLessThan(3);
  });

  it('reads the opposite pixel of an upside-down image', async () => {
    const { x, y } = readPixel(await cropRegion(region), 200, 80);
    const rotatedCrop = await cropRegion(region, { isUpsideDown: true });
    expect(readPixel(rotatedCrop, 200, 80)).toMatchObject({ x: IMAGE_SIDE - x, y: IMAGE_SIDE - y });
  });

  it('is inverted by projectFromRegion', async () => {
    const pixel = readPixel(await cropRegion(region), 200, 80);
    const { x, y } = projectFromRegion(region, 200.5 / CROP_SIDE, 80.5 / CROP_SIDE);
    expect(Math.hypot(x - pixel.x, y - pixel.y)).toBeLessThan(Math.SQRT2);
  });
});

it('is black past the edge of an image that has no letterbox', async () => {
  const values = await cropRegion(createRegion({ x: 0, y: 260 }, { x: 0, y: 180 }));
  expect(readPixel(values, 127, 50).isBlack).toBe(true);
  expect(readPixel(values, 128, 50).isBlack).toBe(false);
});

it('is black for a region that is wholly outside the image', async () => {
  const values = await cropRegion(createRegion({ x: -900, y: -900 }, { x: -900, y: -980 }));
  expect(values.every((value) => value === 0)).toBe(true);
});

it.each([
  ['landmarkCrop', 0],
  ['detectorCrop', -1],
])('%s scales its values to the range from %i to 1', async (modelName, minValue) => {
  const letterbox = { ...NO_LETTERBOX, offsetY: 200 };
  const values = await cropRegion(UPRIGHT_REGION, { modelName, letterbox });
  const [letterboxBlue, centerBlue] = [values[2], values[values.length / 2 + 2]];
  expect(letterboxBlue).toBe(minValue);
  expect(centerBlue).toBeCloseTo(1, 5);
});
