import { useMemo } from 'react';

import type { Coordinates } from '@fitness/domain/common';
import {
  type Bounds,
  createMarkerIndex,
  getClusteredMarkers,
  type Marker,
  type MarkerCluster,
} from '@fitness/domain/map';

import { Basemap, type BasemapProps, MarkerPin, PositionDot } from '@/components/geography';
import type { MapViewMarker } from '@/services/map';
import { ClusterRing, PresenceGlow } from './marker-shapes';
import { getMarkerKey, getMarkerLabel } from './marker-text';
import type { ViewportMarkers } from './use-markers';

const NO_CONTENT = { markers: [], aggregates: [] };

function getShape(item: Marker | MarkerCluster): Pick<MapViewMarker, 'anchor' | 'element'> {
  if (item.kind === 'cluster') return { anchor: 'center', element: <ClusterRing cluster={item} /> };
  if (item.kind === 'presenceCell') return { anchor: 'center', element: <PresenceGlow /> };
  return { anchor: 'bottom', element: <MarkerPin kind={item.kind} /> };
}

interface MarkerMapProps extends Omit<BasemapProps, 'markers' | 'isInteractive'> {
  /** Null while the map is covered. */
  content: ViewportMarkers | null;
  bounds: Bounds;
  zoom: number;
  position: Coordinates | null;
  /** The bookmark that is being named. */
  newBookmark: Coordinates | null;
  onSelect: (item: Marker | MarkerCluster) => void;
}

/** The interactive map with clustered markers and the user's position. */
export function MarkerMap(props: MarkerMapProps) {
  const { content, bounds, zoom, position, newBookmark, onSelect, ...viewProps } = props;
  const { markers, aggregates } = content ?? NO_CONTENT;
  const index = useMemo(() => createMarkerIndex(markers, aggregates), [markers, aggregates]);

  const viewMarkers = getClusteredMarkers(index, bounds, zoom).map((item): MapViewMarker => ({
    id: getMarkerKey(item),
    coordinates: item,
    accessibilityLabel: getMarkerLabel(item),
    onPress: () => onSelect(item),
    ...getShape(item),
  }));
  if (position) {
    viewMarkers.unshift({
      id: 'position',
      coordinates: position,
      anchor: 'center',
      accessibilityLabel: 'Your location',
      element: <PositionDot />,
    });
  }
  if (newBookmark) {
    viewMarkers.push({
      id: 'new-bookmark',
      coordinates: newBookmark,
      anchor: 'bottom',
      accessibilityLabel: 'Place of the new bookmark',
      element: <MarkerPin kind="bookmark" />,
    });
  }

  return <Basemap {...viewProps} isInteractive isAnimated markers={viewMarkers} />;
}
