import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { type City, createCitySearch } from '@fitness/domain/map';

import { EmptyState } from '@/ui/empty-state';
import { ErrorState } from '@/ui/error-state';
import { ListRow } from '@/ui/list-row';
import { ScreenList } from '@/ui/screen';
import { Skeleton } from '@/ui/skeleton';
import { colors, spacing } from '@/ui/tokens';
import { useCities } from './cities';

interface CityListProps {
  query: string;
  header?: ReactElement | null;
  onSelect: (city: City) => void;
}

export function CityList({ query, header, onSelect }: CityListProps) {
  const { data: cities, error, refetch } = useCities();
  const searchCities = useMemo(() => cities && createCitySearch(cities), [cities]);
  const matches = useMemo(
    () => (query.trim() === '' ? cities : searchCities?.(query)),
    [cities, searchCities, query],
  );
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (!matches) return <Skeleton rowCount={4} rowHeight={56} />;
  return (
    <ScreenList
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      data={matches}
      initialNumToRender={14}
      windowSize={5}
      keyExtractor={(city) => `${city.name},${city.lat},${city.lng}`}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title="No city found"
          message="The list has capitals and large cities. Try the nearest one."
        />
      }
      renderItem={({ item: city }) => (
        <ListRow
          title={city.name}
          subtitle={city.region}
          icon={MapPin}
          iconColor={colors.textMuted}
          onPress={() => onSelect(city)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.xs, paddingBottom: spacing.xl },
});
