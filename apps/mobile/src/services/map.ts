import type { Coordinates } from '@fitness/domain/common';
import type { MapCamera, MapStyle } from '@fitness/domain/map';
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

export interface MapViewProps {
  mapStyle: MapStyle;
  /** The view moves to each new object that it is given. Gestures move it in between. */
  camera: MapCamera;
  /** The duration of a move to a new `camera`. */
  transitionMs: number;
  isInteractive: boolean;
  markers?: readonly MapViewMarker[];
  /** Called when a gesture or a transition has ended. */
  onCameraChange?: (camera: MapCamera) => void;
  onLongPress?: (coordinates: Coordinates) => void;
  /** Called when the style or a tile fails to load. */
  onLoadError: () => void;
}

export interface MapService {
  /** Fills its parent. North is always up, and the camera is never tilted. */
  MapView: ComponentType<MapViewProps>;
}
