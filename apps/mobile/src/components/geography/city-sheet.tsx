import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@fitness/domain/common';

import { useServices } from '@/services/services-context';
import { ListRow } from '@/ui/list-row';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { colors, sizes, spacing } from '@/ui/tokens';
import { CityList } from './city-list';
import { useUserLocation } from './use-user-location';

interface CitySheetProps {
  /** Receives the chosen city, which is also persisted, or the phone's position. */
  onSelect: (coordinates: Coordinates) => void;
  onClose: () => void;
}

export function CitySheet({ onSelect, onClose }: CitySheetProps) {
  const { device } = useServices();
  const { permission, position, setChosenCity, requestLocation } = useUserLocation();
  const [query, setQuery] = useState('');

  function selectCoordinates(coordinates: Coordinates): void {
    onSelect(coordinates);
    onClose();
  }

  async function selectPosition(): Promise<void> {
    const reading = await requestLocation();
    if (reading.position) selectCoordinates(reading.position);
  }

  const positionRow =
    permission === 'undetermined' || position ? (
      <ListRow
        title="Use my location"
        icon={LocateFixed}
        iconColor={colors.rest}
        onPress={() => void selectPosition()}
      />
    ) : (
      <ListRow
        title="Open Settings"
        subtitle="Your location is not available. Turn it on there, or choose a city."
        icon={LocateFixed}
        iconColor={colors.rest}
        onPress={device.openSettings}
      />
    );

  return (
    <Sheet title="Choose a city" isFullHeight onClose={onClose}>
      <View style={styles.search}>
        <SearchField label="Search cities" value={query} onChangeText={setQuery} isOnSurface />
      </View>
      <CityList
        query={query}
        header={query === '' ? positionRow : null}
        onSelect={({ name, region, lat, lng }) => {
          setChosenCity({ name, region, lat, lng });
          selectCoordinates({ lat, lng });
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
});
