import { describe, expect, it } from 'vitest';

import { projectToView } from '../../../../test/project-to-view';
import { computeDistanceM } from '../common/geometry';
import { getBoundsCenter, getCircleBounds, getViewportBounds } from './bounds';

const PHONE_SIZE = { width: 390, height: 844 };

describe('getViewportBounds', () => {
  it('contains the whole view', () => {
    const camera = { center: { lat: 43.51, lng: 16.44 }, zoom: 13.4 };
    const { west, south, east, north } = getViewportBounds(camera, PHONE_SIZE);
    const topLeft = projectToView({ lat: north, lng: west }, camera, PHONE_SIZE);
    const bottomRight = projectToView({ lat: south, lng: east }, camera, PHONE_SIZE);

    expect(Math.max(topLeft.x, topLeft.y)).toBeLessThanOrEqual(0);
    expect(bottomRight.x).toBeGreaterThanOrEqual(PHONE_SIZE.width);
    expect(bottomRight.y).toBeGreaterThanOrEqual(PHONE_SIZE.height);
  });

  it('is unchanged by a pan of a few pixels', () => {
    const [first, second] = [16.44, 16.4401].map((lng) =>
      getViewportBounds({ center: { lat: 43.51, lng }, zoom: 13 }, PHONE_SIZE),
    );

    expect(first).toEqual(second);
  });

  it('has west greater than east across the antimeridian', () => {
    const bounds = getViewportBounds({ center: { lat: -17, lng: 179.9 }, zoom: 6 }, PHONE_SIZE);

    expect(bounds.west).toBeGreaterThan(170);
    expect(bounds.east).toBeLessThan(-170);
  });

  it('spans all longitudes when the view is wider than the world', () => {
    const camera = { center: { lat: 0, lng: 100 }, zoom: 0 };

    expect(getViewportBounds(camera, { width: 600, height: 400 })).toMatchObject({
      west: -180,
      east: 180,
    });
  });
});

describe('getBoundsCenter', () => {
  it('lies between the edges across the antimeridian', () => {
    expect(getBoundsCenter({ west: 178, south: 0, east: -176, north: 2 })).toEqual({
      lat: 1,
      lng: -179,
    });
  });
});

describe('getCircleBounds', () => {
  it('widens in degrees at a high latitude', () => {
    const center = { lat: 70, lng: 20 };
    const { east } = getCircleBounds(center, 50_000);

    expect(computeDistanceM(center, { lat: 70, lng: east }) / 1000).toBeCloseTo(50, 1);
  });

  it('spans all longitudes when the circle contains a pole', () => {
    expect(getCircleBounds({ lat: 89.9, lng: 0 }, 50_000)).toMatchObject({ west: -180, east: 180 });
  });
});
