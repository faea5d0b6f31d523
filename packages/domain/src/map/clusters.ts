import Supercluster, { type PointFeature } from 'supercluster';

import { sumBy } from '../common/numbers';
import type { Coordinates } from '../common/schemas';
import type { Bounds } from './bounds';
import { MAP_ZOOM_RANGE } from './camera';
import { type Marker, MARKER_KINDS, type MarkerAggregate, type MarkerKind } from './markers';
import { toCoordinates, toLngLat } from './projection';

const CLUSTER_RADIUS_PX = 52;
const AGGREGATE_ZOOM_INCREMENT = 2;
const STREET_ZOOM = 15;

export type MarkerCounts = Record<MarkerKind, number>;

export interface MarkerCluster extends Coordinates {
  kind: 'cluster';
  id: string;
  markerCount: number;
  countByKind: MarkerCounts;
  /** A zoom at which the cluster splits, or street level if it never does. */
  expansionZoom: number;
  /** The cluster's markers if no zoom separates them, else null. */
  coincidentMarkers: Marker[] | null;
}

type PointProperties = { marker: Marker | null; countByKind: MarkerCounts };
type ClusterProperties = { countByKind: MarkerCounts };
export type MarkerIndex = Supercluster<PointProperties, ClusterProperties>;

function createCounts(getCount: (kind: MarkerKind) => number): MarkerCounts {
  return Object.fromEntries(MARKER_KINDS.map((kind) => [kind, getCount(kind)])) as MarkerCounts;
}

function createPoint(source: Marker | MarkerAggregate): PointFeature<PointProperties> {
  const isAggregate = 'markerCount' in source;
  const markerCount = isAggregate ? source.markerCount : 1;
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toLngLat(source) },
    properties: {
      marker: isAggregate ? null : source,
      countByKind: createCounts((kind) => (kind === source.kind ? markerCount : 0)),
    },
  };
}

/** Indexes a viewport's content. Where a kind has aggregates, they replace its markers. */
export function createMarkerIndex(
  markers: readonly Marker[],
  aggregates: readonly MarkerAggregate[],
): MarkerIndex {
  const aggregatedKinds = new Set<MarkerKind>(aggregates.map((aggregate) => aggregate.kind));
  const singleMarkers = markers.filter((marker) => !aggregatedKinds.has(marker.kind));
  return new Supercluster<PointProperties, ClusterProperties>({
    radius: CLUSTER_RADIUS_PX,
    maxZoom: MAP_ZOOM_RANGE.max,
    map: ({ countByKind }) => ({ countByKind }),
    reduce: (total, { countByKind }) => {
      total.countByKind = createCounts((kind) => total.countByKind[kind] + countByKind[kind]);
    },
  }).load([...singleMarkers, ...aggregates].map(createPoint));
}

function getExpansion(index: MarkerIndex, clusterId: number | null, zoom: number) {
  const aggregateExpansion = {
    expansionZoom: Math.min(MAP_ZOOM_RANGE.max, zoom + AGGREGATE_ZOOM_INCREMENT),
    coincidentMarkers: null,
  };
  if (clusterId === null) return aggregateExpansion;
  const expansionZoom = index.getClusterExpansionZoom(clusterId);
  if (expansionZoom <= MAP_ZOOM_RANGE.max) return { expansionZoom, coincidentMarkers: null };
  const markers = index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.marker);
  if (!markers.every((marker) => marker !== null)) return aggregateExpansion;
  return { expansionZoom: Math.max(zoom, STREET_ZOOM), coincidentMarkers: markers };
}

/** Returns what to draw within `bounds` at `zoom`: single markers and clusters. */
export function getClusteredMarkers(
  index: MarkerIndex,
  { west, south, east, north }: Bounds,
  zoom: number,
): (Marker | MarkerCluster)[] {
  // A transition to zoom 14 can end at 13.9999.
  const integerZoom = Math.floor(zoom + 0.01);
  return index.getClusters([west, south, east, north], integerZoom).map((feature) => {
    const { properties, geometry } = feature;
    const isCluster = 'cluster' in properties;
    if (!isCluster && properties.marker) return properties.marker;
    const markerCount = sumBy(MARKER_KINDS, (kind) => properties.countByKind[kind]);
    return {
      kind: 'cluster',
      id: `${geometry.coordinates.join()}:${markerCount}`,
      ...toCoordinates(geometry.coordinates),
      markerCount,
      countByKind: properties.countByKind,
      ...getExpansion(index, isCluster ? properties.cluster_id : null, integerZoom),
    };
  });
}
