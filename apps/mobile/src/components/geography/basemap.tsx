import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { createGridGeometry } from '@fitness/domain/map';

import type { MapViewLine, MapViewProps } from '@/services/map';
import { useServices } from '@/services/services-context';
import { colors } from '@/ui/tokens';
import { MapLegend } from './map-legend';
import type { BasemapState } from './use-basemap';

const TRANSITION_MS = 450;
const GRID_LINE = { id: 'grid', color: colors.surfaceRaised, widthPx: 1, isBelowTiles: true };

type ViewPropName =
  'camera' | 'isInteractive' | 'markers' | 'onGestureStart' | 'onCameraChange' | 'onLongPress';

export interface BasemapProps extends Pick<MapViewProps, ViewPropName> {
  basemap: BasemapState;
  lines?: readonly MapViewLine[];
  /** Eases to each new `camera`. A map that follows fixes would then render without a pause. */
  isAnimated?: boolean;
}

/** A map that fills its parent. A grid shows wherever a tile is missing or has no detail. */
export function Basemap({
  basemap,
  lines = [],
  isAnimated,
  onCameraChange,
  ...props
}: BasemapProps) {
  const { MapView } = useServices().map;
  const isMotionReduced = useReducedMotion();
  // A reported camera is current only until the app sends the map to another target.
  const [report, setReport] = useState({ target: props.camera, camera: props.camera });
  const currentCamera = report.target === props.camera ? report.camera : props.camera;
  const grid = useMemo(() => createGridGeometry(currentCamera), [currentCamera]);
  return (
    <>
      <MapView
        key={basemap.viewKey}
        {...basemap.viewProps}
        {...props}
        initialCamera={currentCamera}
        transitionMs={isAnimated && !isMotionReduced ? TRANSITION_MS : 0}
        lines={[{ ...GRID_LINE, geometry: grid }, ...lines]}
        onCameraChange={(camera) => {
          setReport({ target: props.camera, camera });
          onCameraChange?.(camera);
        }}
      />
      <MapLegend mapStyle={basemap.viewProps.mapStyle} camera={currentCamera} />
    </>
  );
}
