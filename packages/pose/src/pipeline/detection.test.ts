import { expect, it } from 'vitest';

import { decodeRegion } from './detection';
import {
  CENTER_ANCHOR_INDEX,
  createDetectorOutputs,
  UPRIGHT_DETECTION,
} from '../../../../dev/pose-generator/sample-tensors';
import { readDetectorOutput } from './tensors';

function decodeTestOutputs(detections: Parameters<typeof createDetectorOutputs>[0]) {
  return decodeRegion(readDetectorOutput(createDetectorOutputs(detections)));
}

it('finds nobody when every score is below 0.5', () => {
  expect(decodeTestOutputs([{ ...UPRIGHT_DETECTION, logit: -0.1 }])).toBeNull();
});

it('centers the region on the hips, with 2.5 times their distance to the scale point', () => {
  expect(decodeTestOutputs([UPRIGHT_DETECTION])).toMatchObject({
    center: { x: 256, y: 256 },
    side: expect.closeTo(512),
  });
});

it.each([
  [0, 0.5 / 28, 0.5 / 28],
  [2 * 29, 1.5 / 28, 1.5 / 28],
  [28 * 28 * 2 + 2, 1.5 / 14, 0.5 / 14],
  [2253, 6.5 / 7, 6.5 / 7],
])('places anchor %i at the center of its cell', (anchorIndex, x, y) => {
  expect(decodeTestOutputs([{ ...UPRIGHT_DETECTION, anchorIndex }])?.center).toEqual({
    x: expect.closeTo(x * 512),
    y: expect.closeTo(y * 512),
  });
});

it('averages overlapping detections by their scores', () => {
  const region = decodeTestOutputs([
    { ...UPRIGHT_DETECTION, logit: 20 },
    {
      ...UPRIGHT_DETECTION,
      anchorIndex: CENTER_ANCHOR_INDEX + 1,
      logit: 0,
      hipCenter: { x: 21, y: 0 },
    },
  ]);
  expect(region?.center.x).toBeCloseTo(256 + 48 / 3);
});

it('ignores a less confident person elsewhere in the image', () => {
  const region = decodeTestOutputs([
    { ...UPRIGHT_DETECTION, anchorIndex: 0, logit: 1 },
    UPRIGHT_DETECTION,
  ]);
  expect(region?.center).toEqual({ x: 256, y: 256 });
});
