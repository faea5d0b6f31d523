import type { Coordinates } from '@fitness/domain/common';
import type { MapCamera, MapStyle, MultiLineString } from '@fitness/domain/map';
import type { ComponentType, ReactElement } from 'react';

export interface MapViewMarker {
  id: string;
  coordinates: Coordinates;
  /** The point of `element` that lies on `coordinates`. */
  anchor: 'center' | 'bottom';
  /** Has a fixed size and handles no touch itself. */
  element: ReactElement;
  accessibilityLabel: string;
  onPress?: () => void;
}

export interface MapViewLine {
  id: string;
  geometry: MultiLineString;
  color: string;
  widthPx: number;
  /** Draws it directly above the style's background, where every tile covers it. */
  isBelowTiles?: boolean;
}

export interface MapViewProps {
  /** Constant while the view is mounted. */
  mapStyle: MapStyle;
  initialCamera: MapCamera;
  /** The view moves to each object after the first. Gestures move it in between. */
  camera: MapCamera;
  /** The duration of a move to a new `camera`. */
  transitionMs: number;
  isInteractive: boolean;
  markers?: readonly MapViewMarker[];
  /** From bottom to top. Their ids and order are constant while the view is mounted. */
  lines: readonly MapViewLine[];
  onGestureStart?: () => void;
  /** Called when a gesture or a transition has ended. */
  onCameraChange?: (camera: MapCamera) => void;
  onLongPress?: (coordinates: Coordinates) => void;
  /** Reports whether a visible tile is still awaited. It can repeat a value for each frame. */
  onLoadingChange: (isLoading: boolean) => void;
  /** Called for each tile that fails to load, on a phone also for those of other views. */
  onTileError: () => void;
}

export interface MapService {
  /** Fills its parent. North is always up, and the camera is never tilted. */
  MapView: ComponentType<MapViewProps>;
  /** Reads `assets/cities.txt`, which is an asset so that it does not enlarge the bytecode. */
  readCityList(): Promise<string>;
}
