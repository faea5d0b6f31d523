import { describe, expect, it } from 'vitest';

import { createMarkerIndex, getClusteredMarkers, type MarkerCluster } from './clusters';
import type { Marker } from './markers';

const WORLD = { west: -180, south: -85, east: 180, north: 85 };

function createBookmark(lng: number, id = String(lng)): Marker {
  return { kind: 'bookmark', id, name: 'Park', note: '', lat: 43.5, lng };
}

function createEvent(lng: number): Marker {
  return {
    kind: 'event',
    id: 'e',
    title: '10K',
    date: '2027-05-18',
    distanceKm: 10,
    lat: 43.5,
    lng,
  };
}

describe('getClusteredMarkers', () => {
  const neighbours = createMarkerIndex([createBookmark(16.44), createEvent(16.45)], []);

  it('counts the markers of a cluster by kind', () => {
    expect(getClusteredMarkers(neighbours, WORLD, 5)).toMatchObject([
      { kind: 'cluster', markerCount: 2, countByKind: { bookmark: 1, event: 1, competition: 0 } },
    ]);
  });

  it('splits a cluster at its expansionZoom', () => {
    const [cluster] = getClusteredMarkers(neighbours, WORLD, 5) as [MarkerCluster];

    expect(getClusteredMarkers(neighbours, WORLD, cluster.expansionZoom)).toHaveLength(2);
  });

  it('lists the markers that no zoom separates', () => {
    const markers = [createBookmark(16.44, 'first'), createBookmark(16.44, 'second')];

    expect(getClusteredMarkers(createMarkerIndex(markers, []), WORLD, 10)).toMatchObject([
      { coincidentMarkers: markers },
    ]);
  });

  it('counts an aggregate instead of the markers that it covers', () => {
    const aggregate = { kind: 'event', lat: 43.5, lng: 16.44, markerCount: 500 } as const;
    const index = createMarkerIndex([createEvent(16.44), createBookmark(16.45)], [aggregate]);

    expect(getClusteredMarkers(index, WORLD, 3)).toMatchObject([{ markerCount: 501 }]);
  });

  it('returns the markers on both sides of the antimeridian', () => {
    const index = createMarkerIndex(
      [179, -179, 0].map((lng) => createBookmark(lng)),
      [],
    );
    const items = getClusteredMarkers(index, { west: 170, south: 40, east: -170, north: 50 }, 6);

    expect(items.map((item) => item.lng)).toEqual([179, -179]);
  });
});
