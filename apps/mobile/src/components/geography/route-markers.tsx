import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@fitness/domain/common';

import type { MapViewMarker } from '@/services/map';
import { colors, radii, withOpacity } from '@/ui/tokens';

/** Returns the markers of a route's start, and of `currentPosition` or else its finish. */
export function createRouteMarkers(
  routePoints: readonly Coordinates[],
  currentPosition: Coordinates | null | undefined,
  color: string,
): MapViewMarker[] {
  const [start, end] = [routePoints[0], currentPosition ?? routePoints.at(-1)];
  const markers: MapViewMarker[] = [];
  if (start) {
    markers.push({
      id: 'route-start',
      coordinates: start,
      anchor: 'center',
      accessibilityLabel: 'Start',
      element: <View style={[styles.start, { borderColor: color }]} />,
    });
  }
  if (end) {
    markers.push({
      id: 'route-end',
      coordinates: end,
      anchor: 'center',
      accessibilityLabel: currentPosition ? 'Your location' : 'Finish',
      element: (
        <View
          style={[styles.halo, currentPosition && { backgroundColor: withOpacity(color, 0.22) }]}
        >
          <View style={[styles.end, { backgroundColor: color }]} />
        </View>
      ),
    });
  }
  return markers;
}

const styles = StyleSheet.create({
  start: {
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 3,
    backgroundColor: colors.background,
  },
  halo: { padding: 8, borderRadius: radii.pill },
  end: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.text,
  },
});
