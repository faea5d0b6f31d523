import { describe, expect, it } from 'vitest';

import {
  applyTransform,
  createFrameTransform,
  createPreviewTransform,
  getUprightSize,
  invertTransform,
} from './frame-transform';

const SENSOR_SIZE = { width: 1024, height: 768 };
const IMAGE_SIZE = { width: 512, height: 512 };
const PORTRAIT_VIEW = { width: 400, height: 800 };
const LANDSCAPE_VIEW = { width: 800, height: 400 };

// The resizer's 512×512 image holds a portrait frame at x 64–448 and a landscape one at y 64–448.
// The preview shows a 600×800 portrait frame at x -100–500 and an 800×600 one at y -100–500.
describe.each([
  { orientation: 'right', viewSize: PORTRAIT_VIEW, image: [256, 256], expected: [200, 400] },
  { orientation: 'right', viewSize: PORTRAIT_VIEW, image: [64, 0], expected: [500, 0] },
  { orientation: 'left', viewSize: PORTRAIT_VIEW, image: [352, 384], expected: [50, 600] },
  { orientation: 'up', viewSize: LANDSCAPE_VIEW, image: [0, 64], expected: [800, -100] },
  { orientation: 'down', viewSize: LANDSCAPE_VIEW, image: [384, 352], expected: [200, 350] },
] as const)(
  'a buffer with orientation $orientation',
  ({ orientation, viewSize, image, expected }) => {
    it(`maps image pixel ${image.join()} to view point ${expected.join()}`, () => {
      const frameSize = getUprightSize(SENSOR_SIZE, orientation);
      const letterbox = createFrameTransform(frameSize, IMAGE_SIZE, {
        fit: 'contain',
        isMirrored: false,
      });
      const landmark = invertTransform(letterbox, image[0], image[1]);
      const { x, y } = applyTransform(
        createPreviewTransform(frameSize, viewSize),
        landmark.x,
        landmark.y,
      );
      expect([x, y]).toEqual(expected.map((value) => expect.closeTo(value)));
    });
  },
);
