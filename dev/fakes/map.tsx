import { readFileSync } from 'node:fs';

import type { Coordinates } from '@fitness/domain/common';
import type { MapCamera } from '@fitness/domain/map';
import { useEffect, useEffectEvent } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { MapService, MapViewLine, MapViewProps } from '@/services/map';

/** Relative to the repository's root, where Jest runs. */
const CITY_LIST_PATH = 'apps/mobile/assets/cities.txt';

interface MountedView {
  /** Moves the camera as a gesture does. */
  moveCamera(camera: MapCamera): void;
  longPress(coordinates: Coordinates): void;
  failTile(): void;
  setLoading(isLoading: boolean): void;
  getLines(): readonly MapViewLine[];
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

  function MapView({ camera, lines, markers = [], ...handlers }: MapViewProps) {
    const moveCamera = useEffectEvent((nextCamera: MapCamera) => {
      currentCamera = nextCamera;
      handlers.onCameraChange?.(nextCamera);
    });
    const longPress = useEffectEvent((point: Coordinates) => handlers.onLongPress?.(point));
    const startGesture = useEffectEvent(() => handlers.onGestureStart?.());
    const failTile = useEffectEvent(() => handlers.onTileError());
    const setLoading = useEffectEvent((isLoading: boolean) => handlers.onLoadingChange(isLoading));
    const getLines = useEffectEvent(() => lines);

    useEffect(() => moveCamera(camera), [camera]);

    useEffect(() => {
      const view: MountedView = {
        moveCamera(nextCamera) {
          startGesture();
          moveCamera(nextCamera);
        },
        longPress: (point) => longPress(point),
        failTile: () => failTile(),
        setLoading: (isLoading) => setLoading(isLoading),
        getLines: () => getLines(),
      };
      setLoading(false);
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
    readCityList: () => Promise.resolve(readFileSync(CITY_LIST_PATH, 'utf8')),
    getCamera: () => currentCamera,
    moveCamera: (camera) => getLastView().moveCamera(camera),
    longPress: (coordinates) => getLastView().longPress(coordinates),
    failTile: () => getLastView().failTile(),
    setLoading: (isLoading) => getLastView().setLoading(isLoading),
    getLines: () => getLastView().getLines(),
  };
}
