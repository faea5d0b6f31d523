import type { EndpointResponse } from '@fitness/domain/api';
import {
  type Bounds,
  getBoundsCenter,
  MAX_MARKER_COUNT_PER_KIND,
  type searchMarkersEndpoint,
  SHARED_MARKER_KINDS,
  type SharedMarkerKind,
  sortByDistance,
  splitAtAntimeridian,
  unwrapLongitude,
} from '@fitness/domain/map';

import type { ServerContext } from '../../context';
import { listAggregates } from './aggregates';
import { MARKER_SOURCES, type MarkerScope } from './marker-sources';

type SearchResult = EndpointResponse<typeof searchMarkersEndpoint>;

async function searchMarkersOfKind(
  kind: SharedMarkerKind,
  scope: MarkerScope,
): Promise<SearchResult> {
  const center = getBoundsCenter(scope.bounds);
  const markersByPart = await Promise.all(
    splitAtAntimeridian(scope.bounds).map((bounds) => {
      const origin = { ...center, lng: unwrapLongitude(center.lng, getBoundsCenter(bounds).lng) };
      const limit = MAX_MARKER_COUNT_PER_KIND + 1;
      return MARKER_SOURCES[kind].listNearest({ ...scope, bounds }, origin, limit);
    }),
  );
  const markers = sortByDistance(markersByPart.flat(), center).map(({ item }) => item);
  return {
    markers: markers.slice(0, MAX_MARKER_COUNT_PER_KIND),
    aggregates: markers.length > MAX_MARKER_COUNT_PER_KIND ? await listAggregates(kind, scope) : [],
  };
}

export async function searchMarkers(
  { database, clock }: ServerContext,
  userId: string,
  viewport: { bounds: Bounds; today: string },
): Promise<SearchResult> {
  const scope = { database, userId, now: clock.now(), ...viewport };
  const results = await Promise.all(
    SHARED_MARKER_KINDS.map((kind) => searchMarkersOfKind(kind, scope)),
  );
  return {
    markers: results.flatMap((result) => result.markers),
    aggregates: results.flatMap((result) => result.aggregates),
  };
}
