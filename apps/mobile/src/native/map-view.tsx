import { BACKGROUND_LAYER, MAP_ZOOM_RANGE, toCoordinates, toLngLat } from '@fitness/domain/map';
import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  LogManager,
  Map as MapLibreMap,
  Marker,
} from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapViewLine, MapViewMarker, MapViewProps } from '@/services/map';
import { createEmitter } from '@/utilities/emitter';

// The binding has no event for a failed tile: MapLibre Native reports it in its log alone.
const TILE_ERROR_LOG_TEXT = 'Failed to load tile';
const tileErrors = createEmitter();

LogManager.onLog(({ message }) => {
  if (!message.includes(TILE_ERROR_LOG_TEXT)) return false;
  tileErrors.emit();
  return true;
});

function NativeMarker({ marker }: { marker: MapViewMarker }) {
  // A Pressable inside a Marker misses taps on Android, so the Marker takes the press.
  return (
    <Marker
      id={marker.id}
      lngLat={toLngLat(marker.coordinates)}
      anchor={marker.anchor}
      onPress={() => marker.onPress?.()}
    >
      <View
        accessible
        collapsable={false}
        accessibilityRole={marker.onPress ? 'button' : 'image'}
        accessibilityLabel={marker.accessibilityLabel}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => marker.onPress?.()}
      >
        {marker.element}
      </View>
    </Marker>
  );
}

function NativeLine({ id, geometry, color, widthPx, isBelowTiles }: MapViewLine) {
  // The source would serialize an object again for each render.
  const geometryJson = useMemo(
    () => JSON.stringify({ type: 'Feature', properties: {}, geometry }),
    [geometry],
  );
  return (
    <GeoJSONSource id={id} data={geometryJson}>
      <Layer
        id={id}
        type="line"
        afterId={isBelowTiles ? BACKGROUND_LAYER.id : undefined}
        layout={{ 'line-cap': 'round', 'line-join': 'round' }}
        paint={{ 'line-color': color, 'line-width': widthPx }}
      />
    </GeoJSONSource>
  );
}

export function NativeMapView({
  mapStyle,
  initialCamera,
  camera,
  transitionMs,
  isInteractive,
  markers = [],
  lines,
  onGestureStart,
  onCameraChange,
  onLongPress,
  onLoadingChange,
  onTileError,
}: MapViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [firstCamera] = useState(camera);
  const [initialViewState] = useState({
    center: toLngLat(initialCamera.center),
    zoom: initialCamera.zoom,
  });
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const styleJson = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);

  useEffect(() => tileErrors.subscribe(onTileError), [onTileError]);

  useEffect(() => {
    // The camera's methods throw until the native map exists.
    if (!isStyleLoaded || camera === firstCamera) return;
    const center = toLngLat(camera.center);
    cameraRef.current?.easeTo({ center, zoom: camera.zoom, duration: transitionMs });
  }, [camera, firstCamera, isStyleLoaded, transitionMs]);

  return (
    <MapLibreMap
      style={StyleSheet.absoluteFill}
      mapStyle={styleJson}
      // A SurfaceView ignores the rounded corners of its parent.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onDidFinishRenderingFrame={() => onLoadingChange(true)}
      onDidFinishRenderingFrameFully={() => onLoadingChange(false)}
      onRegionWillChange={({ nativeEvent }) => {
        if (nativeEvent.userInteraction) onGestureStart?.();
      }}
      onLongPress={({ nativeEvent }) => onLongPress?.(toCoordinates(nativeEvent.lngLat))}
      onRegionDidChange={({ nativeEvent }) => {
        // Before the style has loaded, the map also reports its default camera.
        if (!isStyleLoaded) return;
        onCameraChange?.({ center: toCoordinates(nativeEvent.center), zoom: nativeEvent.zoom });
      }}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={MAP_ZOOM_RANGE.min}
        maxZoom={MAP_ZOOM_RANGE.max}
      />
      {lines.map((line) => (
        <NativeLine key={line.id} {...line} />
      ))}
      {markers.map((marker) => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
    </MapLibreMap>
  );
}
