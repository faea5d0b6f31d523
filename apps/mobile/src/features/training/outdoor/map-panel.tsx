import Satellite from 'lucide-react-native/icons/satellite';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@fitness/domain/common';
import type { RoutePoint } from '@fitness/domain/sessions';

import { RouteMap } from '@/components/geography';
import { useIsForeground } from '@/services/device-hooks';
import { Glow } from '@/ui/glow';
import { colors, radii, spacing } from '@/ui/tokens';

/** The map is redrawn at each fix, so its cost must not grow with the route. */
const MAX_DRAWN_POINT_COUNT = 1000;

function downsamplePoints(points: readonly RoutePoint[]): RoutePoint[] {
  const stride = Math.ceil(points.length / MAX_DRAWN_POINT_COUNT);
  return points.filter(
    (_, index) =>
      index % stride === 0 || points[index - 1]?.segmentIndex !== points[index + 1]?.segmentIndex,
  );
}

interface MapPanelProps {
  routePoints: readonly RoutePoint[];
  currentPosition: Coordinates | null;
  color: string;
  /** A badge in the top corner. */
  status: ReactNode;
}

/** The live map. It takes the height that the rest of the screen leaves. */
export function MapPanel({ routePoints, currentPosition, color, status }: MapPanelProps) {
  const drawnPoints = useMemo(() => downsamplePoints(routePoints), [routePoints]);
  // Most of a run passes behind a locked screen, where drawing would only cost battery.
  const isMapShown = useIsForeground() && (currentPosition !== null || routePoints.length > 0);
  return (
    <View style={styles.panel}>
      {isMapShown ? (
        <RouteMap
          routePoints={drawnPoints}
          currentPosition={currentPosition}
          color={color}
          style={styles.map}
        />
      ) : (
        <Glow size={96} color={color}>
          <Satellite size={40} color={color} strokeWidth={1.5} />
        </Glow>
      )}
      <View aria-live="polite" style={styles.status}>
        {status}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    minHeight: 96,
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  map: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
  status: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});
