import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Coordinates } from '@fitness/domain/common';
import { createRouteGeometry, fitCamera } from '@fitness/domain/map';
import type { RoutePoint } from '@fitness/domain/sessions';

import { IconButton } from '@/ui/button';
import { colors, radii, spacing } from '@/ui/tokens';
import { Basemap } from './basemap';
import { createRouteMarkers } from './route-markers';
import { useBasemap } from './use-basemap';
import { useViewSize } from './use-view-size';

const ESTIMATED_SIZE = { width: 350, height: 220 };
const PADDING_PX = 32;

export interface RouteMapProps {
  routePoints: readonly RoutePoint[];
  color: string;
  /** Replaces the finish marker while a route is being recorded. */
  currentPosition?: Coordinates | null;
  isInteractive?: boolean;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

/** A map that keeps the whole route in view until the user pans or zooms it. */
export function RouteMap(props: RouteMapProps) {
  const { routePoints, color, currentPosition, isInteractive = true, style } = props;
  const basemap = useBasemap();
  const { size, onLayout } = useViewSize(ESTIMATED_SIZE);
  const geometry = useMemo(() => createRouteGeometry(routePoints), [routePoints]);
  const fittedCamera = useMemo(() => {
    const points = currentPosition ? [...routePoints, currentPosition] : routePoints;
    return points.length > 0 ? fitCamera(points, size, PADDING_PX) : null;
  }, [routePoints, currentPosition, size]);
  const [isFollowing, setIsFollowing] = useState(true);
  const [target, setTarget] = useState({ fittedCamera, camera: fittedCamera });
  if (isFollowing && target.fittedCamera !== fittedCamera) {
    setTarget({ fittedCamera, camera: fittedCamera });
  }

  function followRoute(): void {
    setIsFollowing(true);
    // The view moves only to a new object, and the route may not have changed.
    setTarget({ fittedCamera, camera: fittedCamera && { ...fittedCamera } });
  }

  return (
    <View style={[styles.map, style]} onLayout={onLayout}>
      {target.camera && (
        <Basemap
          basemap={basemap}
          camera={target.camera}
          isInteractive={isInteractive}
          lines={[
            { id: 'route-casing', geometry, color: colors.background, widthPx: 8 },
            { id: 'route', geometry, color, widthPx: 4 },
          ]}
          markers={createRouteMarkers(routePoints, currentPosition, color)}
          onGestureStart={() => setIsFollowing(false)}
        />
      )}
      {!isFollowing && (
        <IconButton
          label="Show the whole route"
          icon={LocateFixed}
          variant="light"
          style={styles.resetButton}
          onPress={followRoute}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  resetButton: { position: 'absolute', right: spacing.md, bottom: spacing.xxl },
});
