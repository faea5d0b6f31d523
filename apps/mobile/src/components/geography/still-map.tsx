import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import type { MapCamera } from '@fitness/domain/map';

import { useServices } from '@/services/services-context';
import { colors, radii } from '@/ui/tokens';
import { Attribution } from './attribution';
import { useBasemap } from './use-basemap';

const GRID_SIZE = 28;

interface StillMapProps extends Pick<ViewProps, 'style' | 'onLayout'> {
  label: string;
  camera: MapCamera | null;
  /** Drawn above the map, and also when no map loads. */
  children: ReactNode;
}

function GridBackground() {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id="map-grid" width={GRID_SIZE} height={GRID_SIZE} patternUnits="userSpaceOnUse">
          <Path d={`M${GRID_SIZE} 0V${GRID_SIZE}H0`} fill="none" stroke={colors.border} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#map-grid)" />
    </Svg>
  );
}

/** A map that takes no touches, so that the screen around it scrolls. */
export function StillMap({ label, camera, children, style, onLayout }: StillMapProps) {
  const { MapView } = useServices().map;
  const { viewProps } = useBasemap();
  const hasMap = viewProps !== null && camera !== null;
  return (
    <View accessible role="img" aria-label={label} style={[styles.map, style]} onLayout={onLayout}>
      {hasMap ? (
        <MapView {...viewProps} camera={camera} transitionMs={0} isInteractive={false} />
      ) : (
        <GridBackground />
      )}
      {children}
      {hasMap && <Attribution mapStyle={viewProps.mapStyle} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
});
