import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Coordinates } from '@fitness/domain/common';
import type { MarkerKind } from '@fitness/domain/map';

import { Button, IconButton } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, sizes, spacing } from '@/ui/tokens';
import { Basemap } from './basemap';
import { CityList } from './city-list';
import { CenteredPin } from './marker-pin';
import { useBasemap } from './use-basemap';
import { MIN_LOCAL_ZOOM, useMapCamera } from './use-map-camera';
import { useUserLocation } from './use-user-location';

interface LocationPickerSheetProps {
  kind: MarkerKind;
  initialValue: Coordinates | null;
  onSelect: (coordinates: Coordinates) => void;
  onClose: () => void;
}

export function LocationPickerSheet(props: LocationPickerSheetProps) {
  const { kind, initialValue, onSelect, onClose } = props;
  const basemap = useBasemap();
  const hasFailed = basemap.status === 'failed';
  const { origin, requestLocation } = useUserLocation();
  const [query, setQuery] = useState('');
  const [isPositionMissing, setIsPositionMissing] = useState(false);
  const { camera, targetCamera, moveCamera, onCameraChange } = useMapCamera(initialValue ?? origin);
  const isZoomedIn = camera.zoom >= MIN_LOCAL_ZOOM;
  const isListShown = query !== '' || hasFailed;

  /** Without a map, a city or the position is the result itself. */
  function moveTo({ lat, lng }: Coordinates): void {
    if (hasFailed) return onSelect({ lat, lng });
    Keyboard.dismiss();
    setQuery('');
    moveCamera({ lat, lng });
  }

  async function moveToPosition(): Promise<void> {
    const { position } = await requestLocation();
    setIsPositionMissing(position === null);
    if (position) moveTo(position);
  }

  const footer = (
    <>
      <Text variant="caption" isCentered>
        {isZoomedIn ? 'Move the map to put the pin on the spot.' : 'Zoom in or search for a city.'}
      </Text>
      <Button
        label="Use this place"
        variant="accent"
        isDisabled={!isZoomedIn}
        onPress={() => onSelect(camera.center)}
      />
    </>
  );

  return (
    <Sheet
      title="Choose a place"
      isFullHeight
      hasPannableContent
      footer={!isListShown && footer}
      onClose={onClose}
    >
      <Column gap={spacing.sm} style={styles.controls}>
        <Row gap={spacing.sm}>
          <Column isFlexible>
            <SearchField label="Search cities" value={query} onChangeText={setQuery} isOnSurface />
          </Column>
          <IconButton
            label="My location"
            icon={LocateFixed}
            size={48}
            onPress={() => void moveToPosition()}
          />
        </Row>
        {isPositionMissing && (
          <Notice message="Your location is not available. Search for a city." />
        )}
        {hasFailed && <Notice message="The map did not load. Choose a city or your location." />}
      </Column>
      <View style={styles.content}>
        <View aria-hidden={isListShown} style={styles.map}>
          <Basemap
            basemap={basemap}
            camera={targetCamera}
            isInteractive
            isAnimated
            onCameraChange={onCameraChange}
          />
          <CenteredPin kind={kind} />
        </View>
        {isListShown && (
          <View style={[StyleSheet.absoluteFill, styles.list]}>
            <CityList query={query} onSelect={moveTo} />
          </View>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
  content: { flex: 1 },
  map: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: sizes.screenMargin,
    marginBottom: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  list: { backgroundColor: colors.surface },
});
