import { BACKGROUND_LAYER, MAP_ZOOM_RANGE, toCoordinates, toLngLat } from '@fitness/domain/map';
import {
  type GeoJSONSource,
  Map as MapLibreMap,
  Marker,
  type StyleSpecification,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { Pressable } from 'react-native';

import type { MapViewLine, MapViewMarker, MapViewProps } from '@/services/map';

const LONG_PRESS_MS = 500;

/** The rules of the library's style sheet that a map without controls needs. */
const MAP_CSS = `
  .maplibregl-map { overflow: hidden; }
  .maplibregl-canvas, .maplibregl-marker { position: absolute; top: 0; left: 0; }
  .maplibregl-interactive .maplibregl-canvas { cursor: grab; outline: none; touch-action: none; }
`;

function PreviewMarker({ map, marker }: { map: MapLibreMap; marker: MapViewMarker }) {
  const [element] = useState(() => document.createElement('div'));
  const { anchor, coordinates } = marker;
  const { lat, lng } = coordinates;

  useEffect(() => {
    const mapMarker = new Marker({ element, anchor }).setLngLat([lng, lat]).addTo(map);
    // The content carries the role and the label.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    return () => {
      mapMarker.remove();
    };
  }, [map, element, anchor, lat, lng]);

  return createPortal(
    <Pressable
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      onPress={marker.onPress}
    >
      {marker.element}
    </Pressable>,
    element,
  );
}

function PreviewLine({ map, line }: { map: MapLibreMap; line: MapViewLine }) {
  const { id, geometry, color, widthPx, isBelowTiles } = line;

  useEffect(() => {
    if (map.getSource(id)) return;
    const layerIds = map.getLayersOrder();
    map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    map.addLayer(
      {
        id,
        type: 'line',
        source: id,
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': color, 'line-width': widthPx },
      },
      isBelowTiles ? layerIds[layerIds.indexOf(BACKGROUND_LAYER.id) + 1] : undefined,
    );
  }, [map, id, color, widthPx, isBelowTiles]);

  useEffect(() => void map.getSource<GeoJSONSource>(id)?.setData(geometry), [map, id, geometry]);

  return null;
}

/** maplibre-gl has no long-press event. */
function addLongPressListener(map: MapLibreMap, listener: (lngLat: [number, number]) => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  for (const eventName of ['mousedown', 'touchstart'] as const) {
    map.on(eventName, ({ lngLat, originalEvent }) => {
      clearTimeout(timer);
      if (originalEvent.target !== map.getCanvas()) return;
      timer = setTimeout(() => listener(lngLat.toArray()), LONG_PRESS_MS);
    });
  }
  for (const eventName of ['mouseup', 'touchend', 'touchcancel', 'movestart', 'remove']) {
    map.on(eventName, () => clearTimeout(timer));
  }
}

export function PreviewMapView(props: MapViewProps) {
  const { camera, transitionMs, lines, markers = [] } = props;
  const [firstCamera] = useState(camera);
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [isIdle, setIsIdle] = useState(false);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    if (!containerRef.current) return;
    const { mapStyle, initialCamera, isInteractive } = getProps();
    const newMap = new MapLibreMap({
      container: containerRef.current,
      style: structuredClone(mapStyle) as StyleSpecification,
      center: toLngLat(initialCamera.center),
      zoom: initialCamera.zoom,
      minZoom: MAP_ZOOM_RANGE.min,
      maxZoom: MAP_ZOOM_RANGE.max,
      interactive: isInteractive,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });
    newMap.touchZoomRotate.disableRotation();
    newMap.keyboard.disableRotation();
    newMap.on('error', () => getProps().onTileError());
    newMap.on('movestart', ({ originalEvent }) => {
      setIsIdle(false);
      if (originalEvent) getProps().onGestureStart?.();
    });
    newMap.on('render', () => {
      setIsIdle(newMap.loaded() && !newMap.isMoving());
      getProps().onLoadingChange(!newMap.loaded());
    });
    newMap.on('moveend', () => {
      const center = toCoordinates(newMap.getCenter().toArray());
      getProps().onCameraChange?.({ center, zoom: newMap.getZoom() });
    });
    addLongPressListener(newMap, (lngLat) => getProps().onLongPress?.(toCoordinates(lngLat)));
    newMap.on('style.load', () => setMap(newMap));
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    if (camera === firstCamera) return;
    map?.easeTo({ center: toLngLat(camera.center), zoom: camera.zoom, duration: transitionMs });
  }, [map, camera, firstCamera, transitionMs]);

  return (
    <div
      ref={containerRef}
      data-testid="map-view"
      data-idle={isIdle}
      style={{ position: 'absolute', inset: 0 }}
    >
      <style>{MAP_CSS}</style>
      {map && lines.map((line) => <PreviewLine key={line.id} map={map} line={line} />)}
      {map && markers.map((marker) => <PreviewMarker key={marker.id} map={map} marker={marker} />)}
    </div>
  );
}
