import { describe, expect, it } from 'vitest';

import { createRoutePath } from './route-path';

// The world is 512 px wide at zoom 0, so 45 degrees are 64 px.
const CAMERA = { center: { lat: 0, lng: 0 }, zoom: 0 };
const SIZE = { width: 200, height: 100 };

function createPoint(lng: number, segmentIndex = 0) {
  return { lat: 0, lng, segmentIndex, offsetMs: 0 };
}

describe('createRoutePath', () => {
  it('does not join two segments', () => {
    const route = [createPoint(-45), createPoint(0), createPoint(45, 1), createPoint(90, 1)];

    expect(createRoutePath(route, CAMERA, SIZE)).toBe(
      'M36.0 50.0L100.0 50.0M164.0 50.0L228.0 50.0',
    );
  });

  it('omits points that fall on the previous one', () => {
    const route = [createPoint(0), createPoint(0.1), createPoint(45)];

    expect(createRoutePath(route, CAMERA, SIZE)).toBe('M100.0 50.0L164.0 50.0');
  });
});
