import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@fitness/domain/common';
import type { MarkerKind } from '@fitness/domain/map';

import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';
import { Basemap } from './basemap';
import { useNearestCity } from './cities';
import { CenteredPin } from './marker-pin';
import { useBasemap } from './use-basemap';
import { useProximityText } from './use-user-location';

const PREVIEW_ZOOM = 14;

interface LocationPreviewProps {
  coordinates: Coordinates;
  kind: MarkerKind;
}

function formatCoordinates({ lat, lng }: Coordinates): string {
  const latitude = `${Math.abs(lat).toFixed(3)}° ${lat < 0 ? 'S' : 'N'}`;
  return `${latitude}, ${Math.abs(lng).toFixed(3)}° ${lng < 0 ? 'W' : 'E'}`;
}

/** "Split, Croatia", or the coordinates far from every listed city. */
export function useLocationName(coordinates: Coordinates): string {
  const city = useNearestCity(coordinates);
  if (city === undefined) return '…';
  return city ? `${city.name}, ${city.region}` : formatCoordinates(coordinates);
}

/** A card with a pin on a still map, the nearest city and the distance from the user. */
export function LocationPreview({ coordinates, kind }: LocationPreviewProps) {
  const { lat, lng } = coordinates;
  const camera = useMemo(() => ({ center: { lat, lng }, zoom: PREVIEW_ZOOM }), [lat, lng]);
  const locationName = useLocationName(coordinates);
  const basemap = useBasemap();
  const proximityText = useProximityText(coordinates);
  return (
    <View style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={`Map of the place: ${locationName}`}
        style={styles.map}
      >
        <Basemap basemap={basemap} camera={camera} isInteractive={false} />
        <CenteredPin kind={kind} />
      </View>
      <Row justify="space-between" style={styles.caption}>
        <Text variant="bodyStrong" style={styles.name}>
          {locationName}
        </Text>
        {proximityText && <Text variant="caption">{proximityText}</Text>}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  // It takes no touches, so that the screen around it scrolls.
  map: { height: 168, pointerEvents: 'none' },
  caption: { flexWrap: 'wrap', rowGap: 0, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  name: { flexShrink: 1 },
});
