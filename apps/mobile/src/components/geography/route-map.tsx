import { useMemo } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Coordinates } from '@fitness/domain/common';
import { createRoutePath, fitCamera, projectToView } from '@fitness/domain/map';
import type { RoutePoint } from '@fitness/domain/sessions';

import { colors } from '@/ui/tokens';
import { StillMap } from './still-map';
import { useViewSize } from './use-view-size';

const ESTIMATED_SIZE = { width: 350, height: 220 };
const PADDING_PX = 28;
const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface RouteMapProps {
  routePoints: readonly RoutePoint[];
  color: string;
  /** Replaces the finish mark while a route is being recorded. */
  currentPosition?: Coordinates | null;
  /** Sets the size. The default height is 220. */
  style?: StyleProp<ViewStyle>;
}

/** A route fitted to a still map. The route is SVG, so it also shows offline. */
export function RouteMap({ routePoints, color, currentPosition, style }: RouteMapProps) {
  const { size, onLayout } = useViewSize(ESTIMATED_SIZE);
  const drawing = useMemo(() => {
    const points = currentPosition ? [...routePoints, currentPosition] : routePoints;
    const [firstPoint, lastPoint] = [points[0], points.at(-1)];
    if (!firstPoint || !lastPoint) return null;
    const camera = fitCamera(points, size, PADDING_PX);
    return {
      camera,
      path: createRoutePath(routePoints, camera, size),
      start: projectToView(firstPoint, camera, size),
      end: projectToView(lastPoint, camera, size),
    };
  }, [routePoints, currentPosition, size]);

  return (
    <StillMap
      label="Route map"
      camera={drawing?.camera ?? null}
      style={[styles.defaultSize, style]}
      onLayout={onLayout}
    >
      {drawing && (
        <Svg {...size} style={StyleSheet.absoluteFill}>
          <Path {...LINE_PROPS} d={drawing.path} stroke={colors.background} strokeWidth={8} />
          <Path {...LINE_PROPS} d={drawing.path} stroke={color} strokeWidth={4} />
          <Circle
            cx={drawing.start.x}
            cy={drawing.start.y}
            r={5}
            fill={colors.background}
            stroke={color}
            strokeWidth={3}
          />
          {currentPosition && (
            <Circle cx={drawing.end.x} cy={drawing.end.y} r={17} fill={color} opacity={0.22} />
          )}
          <Circle
            cx={drawing.end.x}
            cy={drawing.end.y}
            r={7}
            fill={color}
            stroke={colors.text}
            strokeWidth={3}
          />
        </Svg>
      )}
    </StillMap>
  );
}

const styles = StyleSheet.create({
  defaultSize: { height: ESTIMATED_SIZE.height },
});
