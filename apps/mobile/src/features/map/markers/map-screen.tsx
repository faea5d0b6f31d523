import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Coordinates } from '@fitness/domain/common';
import {
  getViewportBounds,
  type Marker,
  type MarkerCluster,
  type MarkerKind,
} from '@fitness/domain/map';

import {
  MIN_LOCAL_ZOOM,
  useMapCamera,
  useBasemap,
  useUserLocation,
  useViewSize,
} from '@/components/geography';
import { useServices } from '@/services/services-context';
import { FilterChips } from './filter-chips';
import { LocationPrompt } from './location-prompt';
import { MapControls } from './map-controls';
import { MapHeader } from './map-header';
import { MapLayout } from './map-layout';
import { MapNotice } from './map-notice';
import { MapSheet, type SheetContent } from './map-sheet';
import { MarkerGroup } from './marker-group';
import { MarkerList } from './marker-list';
import { MarkerMap } from './marker-map';
import { useMarkers } from './use-markers';

/** A list cannot be panned, so it covers at least a city and its surroundings. */
const MAX_LIST_ZOOM = 9;

export function MapScreen() {
  const { device, haptics } = useServices();
  const basemap = useBasemap();
  const { permission, position, origin, requestLocation } = useUserLocation();
  const { camera, targetCamera, moveCamera, onCameraChange } = useMapCamera(origin);
  const { size, onLayout } = useViewSize(useWindowDimensions());
  const [hiddenKinds, setHiddenKinds] = useState<MarkerKind[]>([]);
  const [chosenView, setChosenView] = useState<'map' | 'list' | null>(null);
  const [sheetContent, setSheetContent] = useState<SheetContent | null>(null);
  const [coincidentMarkers, setCoincidentMarkers] = useState<Marker[] | null>(null);

  const isListShown = chosenView ? chosenView === 'list' : basemap.status === 'failed';
  const zoom = isListShown ? Math.min(camera.zoom, MAX_LIST_ZOOM) : camera.zoom;
  const bounds = getViewportBounds({ center: camera.center, zoom }, size);
  const content = useMarkers(bounds, hiddenKinds);

  const chooseCity = () => setSheetContent({ kind: 'cities' });

  async function moveToPosition(): Promise<void> {
    const reading = await requestLocation();
    if (reading.position) moveCamera(reading.position);
    else chooseCity();
  }

  function addBookmark({ lat, lng }: Coordinates): void {
    haptics.play('light');
    const bookmark = { id: device.generateId(), name: '', note: '', lat, lng };
    setSheetContent({ kind: 'newBookmark', bookmark });
  }

  /** The list hides the map, whose center the user therefore cannot have chosen. */
  async function addBookmarkAtPosition(): Promise<void> {
    const reading = await requestLocation();
    if (reading.position) addBookmark(reading.position);
    else setSheetContent({ kind: 'bookmarkLocation' });
  }

  function revealBookmark(bookmark: Coordinates): void {
    setHiddenKinds(hiddenKinds.filter((kind) => kind !== 'bookmark'));
    moveCamera(bookmark, camera.zoom < MIN_LOCAL_ZOOM ? undefined : camera.zoom);
  }

  function selectItem(item: Marker | MarkerCluster): void {
    setCoincidentMarkers(item.kind === 'cluster' ? item.coincidentMarkers : null);
    if (item.kind !== 'cluster') setSheetContent(item);
    else moveCamera(item, item.expansionZoom);
  }

  function reloadMap(): void {
    if (basemap.status !== 'ok') basemap.reloadTiles();
    void content.refetch();
  }

  const toggleList = () => setChosenView(isListShown ? 'map' : 'list');

  const notice = (
    <MapNotice
      basemapStatus={basemap.status}
      markerError={content.error}
      isListShown={isListShown}
      onShowList={toggleList}
      onRetry={reloadMap}
    />
  );
  const locationPrompt = permission && !origin && (
    <LocationPrompt
      canAsk={permission === 'undetermined'}
      onLocate={() => void moveToPosition()}
      onChooseCity={chooseCity}
    />
  );
  const markerGroup = coincidentMarkers && (
    <MarkerGroup
      markers={coincidentMarkers}
      onSelect={selectItem}
      onClose={() => setCoincidentMarkers(null)}
    />
  );
  const controls = (
    <MapControls
      onOpenSharing={() => setSheetContent({ kind: 'sharing' })}
      onAddBookmark={() => addBookmark(camera.center)}
      onLocate={() => void moveToPosition()}
    />
  );

  const map = (
    <MarkerMap
      basemap={basemap}
      camera={targetCamera}
      content={isListShown ? null : content}
      bounds={bounds}
      zoom={camera.zoom}
      position={position}
      newBookmark={sheetContent?.kind === 'newBookmark' ? sheetContent.bookmark : null}
      onSelect={selectItem}
      onCameraChange={onCameraChange}
      onLongPress={addBookmark}
    />
  );

  const list = isListShown && (
    <MarkerList
      content={content}
      origin={position ?? camera.center}
      header={
        <>
          {notice}
          {locationPrompt}
        </>
      }
      onSelect={setSheetContent}
      onAddBookmark={() => void addBookmarkAtPosition()}
    />
  );

  return (
    <>
      <MapLayout
        map={map}
        list={list}
        header={
          <>
            <MapHeader
              camera={camera}
              isListShown={isListShown}
              onToggleList={toggleList}
              onChooseCity={chooseCity}
            />
            <FilterChips hiddenKinds={hiddenKinds} onChange={setHiddenKinds} />
          </>
        }
        topOverlay={notice}
        bottomOverlay={markerGroup || locationPrompt || controls}
        onLayout={onLayout}
      />
      {sheetContent && (
        <MapSheet
          content={sheetContent}
          onSelectLocation={moveCamera}
          onAddBookmark={addBookmark}
          onBookmarkSaved={revealBookmark}
          onClose={() => setSheetContent(null)}
        />
      )}
    </>
  );
}
