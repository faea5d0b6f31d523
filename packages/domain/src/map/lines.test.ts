import { describe, expect, it } from 'vitest';

import { createGridGeometry, createRouteGeometry } from './lines';

function createPoint(lng: number, segmentIndex = 0) {
  return { lat: 0, lng, segmentIndex, offsetMs: 0 };
}

function listLongitudes({ coordinates }) {
  return coordinates.map((line) => line.map(([lng]) => lng));
}

describe('createRouteGeometry', () => {
  it('does not join two segments', () => {
    const route = [createPoint(1), createPoint(2), createPoint(3, 1), createPoint(4, 1)];

    expect(listLongitudes(createRouteGeometry(route))).toEqual([
      [1, 2],
      [3, 4],
    ]);
  });

  it('omits a segment of one point, which is invalid GeoJSON', () => {
    expect(createRouteGeometry([createPoint(1)]).coordinates).toEqual([]);
  });

  it('continues across the antimeridian', () => {
    const route = [createPoint(179), createPoint(-179)];

    expect(listLongitudes(createRouteGeometry(route))).toEqual([[179, 181]]);
  });
});

describe('createGridGeometry', () => {
  it('keeps its lines in position after a pan', () => {
    const createGridAt = (lng) => createGridGeometry({ center: { lat: 43, lng }, zoom: 14.5 });
    const [firstMeridian] = listLongitudes(createGridAt(16.01));

    expect(listLongitudes(createGridAt(16))).toContainEqual(firstMeridian);
  });
});
