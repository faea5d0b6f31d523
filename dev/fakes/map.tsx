import type { Coordinates } from '@fitness/domain/common';
import type { MapCamera } from '@fitness/domain/map';
import { useEffect, useEffectEvent } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { MapService, MapViewProps } from '@/services/map';

interface MountedView {
  moveCamera(camera: MapCamera): void;
  longPress(coordinates: Coordinates): void;
  failLoading(): void;
}

/** The controls act on the view that was mounted last. */
export interface FakeMap extends MapService, MountedView {
  getCamera(): MapCamera | null;
}

/** Creates a map that draws no tiles and lists its markers as buttons. */
export function createFakeMap(): FakeMap {
  const mountedViews: MountedView[] = [];
  let currentCamera: MapCamera | null = null;

  function getLastView(): MountedView {
    const view = mountedViews.at(-1);
    if (!view) throw new Error('no MapView is mounted');
    return view;
  }

  function MapView({ camera, markers = [], ...handlers }: MapViewProps) {
    const moveCamera = useEffectEvent((nextCamera: MapCamera) => {
      currentCamera = nextCamera;
      handlers.onCameraChange?.(nextCamera);
    });
    const longPress = useEffectEvent((point: Coordinates) => handlers.onLongPress?.(point));
    const failLoading = useEffectEvent(() => handlers.onLoadError());

    useEffect(() => moveCamera(camera), [camera]);

    useEffect(() => {
      const view: MountedView = {
        moveCamera: (nextCamera) => moveCamera(nextCamera),
        longPress: (point) => longPress(point),
        failLoading: () => failLoading(),
      };
      mountedViews.push(view);
      return () => {
        mountedViews.splice(mountedViews.indexOf(view), 1);
      };
    }, []);

    return (
      <View testID="map-view" style={StyleSheet.absoluteFill}>
        {markers.map((marker) => (
          <Pressable
            key={marker.id}
            accessibilityRole={marker.onPress ? 'button' : 'image'}
            accessibilityLabel={marker.accessibilityLabel}
            onPress={marker.onPress}
          >
            {marker.element}
          </Pressable>
        ))}
      </View>
    );
  }

  return {
    MapView,
    getCamera: () => currentCamera,
    moveCamera: (camera) => getLastView().moveCamera(camera),
    longPress: (coordinates) => getLastView().longPress(coordinates),
    failLoading: () => getLastView().failLoading(),
  };
}
