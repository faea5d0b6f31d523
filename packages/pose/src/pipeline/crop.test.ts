import { describe, expect, it } from 'vitest';

import { createCrop, type Crop, cropRegion } from './crop';
import { createRegion, projectFromRegion } from './region';
import { createCoordinateImage } from '../../../../dev/pose-generator/sample-tensors';
import { IMAGE_SIDE } from './tensors';

const IMAGE = { pixels: createCoordinateImage() };
const NO_LETTERBOX = { scaleX: IMAGE_SIDE, scaleY: IMAGE_SIDE, offsetX: 0, offsetY: 0 };
const HIP_CENTER = { x: 250, y: 260 };
const CROP_SIDE = 100;

function readPixel({ pixels }: Crop, column: number, row: number) {
  const [red, green, blue] = pixels.subarray((row * CROP_SIDE + column) * 3);
  return { x: red! * IMAGE_SIDE, y: green! * IMAGE_SIDE, isBlack: blue === 0 };
}

describe.each([
  ['upright', { x: 250, y: 180 }],
  ['with the head to the right', { x: 330, y: 260 }],
  ['upside down', { x: 250, y: 340 }],
  ['with the head to the left', { x: 170, y: 260 }],
])('the crop of a body that is %s', (_name, scalePoint) => {
  const region = createRegion(HIP_CENTER, scalePoint);
  const crop = createCrop(CROP_SIDE);
  cropRegion(crop, IMAGE, NO_LETTERBOX, region);

  it('has the head above the hips', () => {
    const { x, y } = readPixel(crop, 50, 10);
    expect(Math.hypot(x - scalePoint.x, y - scalePoint.y)).toBeLessThan(3);
  });

  it('reads the opposite pixel of an upside-down image', () => {
    const rotatedCrop = createCrop(CROP_SIDE);
    cropRegion(rotatedCrop, { ...IMAGE, isUpsideDown: true }, NO_LETTERBOX, region);
    const { x, y } = readPixel(crop, 80, 30);
    expect(readPixel(rotatedCrop, 80, 30)).toMatchObject({ x: IMAGE_SIDE - x, y: IMAGE_SIDE - y });
  });

  it('is inverted by projectFromRegion', () => {
    const pixel = readPixel(crop, 80, 30);
    const { x, y } = projectFromRegion(region, 0.805, 0.305);
    expect(Math.hypot(x - pixel.x, y - pixel.y)).toBeLessThan(1);
  });
});

it('clears the part of a reused crop that is outside the image', () => {
  const crop = createCrop(CROP_SIDE);
  cropRegion(crop, IMAGE, NO_LETTERBOX, createRegion(HIP_CENTER, { x: 250, y: 180 }));
  cropRegion(crop, IMAGE, NO_LETTERBOX, createRegion({ x: 0, y: 260 }, { x: 0, y: 180 }));
  expect([readPixel(crop, 49, 50).isBlack, readPixel(crop, 50, 50).isBlack]).toEqual([true, false]);
});

it('is black for a region that is wholly outside the image', () => {
  const crop = createCrop(CROP_SIDE);
  cropRegion(crop, IMAGE, NO_LETTERBOX, createRegion({ x: -900, y: 0 }, { x: -900, y: -80 }));
  expect(crop.pixels.every((value) => value === 0)).toBe(true);
});
