import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { type ReactNode, useMemo } from 'react';

import type { Coordinates } from '@fitness/domain/common';
import { type Marker, sortByDistance } from '@fitness/domain/map';

import { useIsOnline } from '@/services/device-hooks';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ScreenList } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Skeleton } from '@/ui/skeleton';
import { Column } from '@/ui/stack';
import { MarkerRow } from './marker-row';
import { getMarkerKey } from './marker-text';
import type { ViewportMarkers } from './use-markers';

interface MarkerListProps {
  content: ViewportMarkers;
  /** Distances are measured from it. */
  origin: Coordinates;
  header: ReactNode;
  onSelect: (marker: Marker) => void;
  onAddBookmark: () => void;
}

/** The map's markers by distance. */
export function MarkerList({ content, origin, header, onSelect, onAddBookmark }: MarkerListProps) {
  const isOnline = useIsOnline();
  const { markers, aggregates, isLoading, error, refetch } = content;
  const rows = useMemo(() => sortByDistance(markers, origin), [markers, origin]);
  const addButton = (
    <Button label="Bookmark where I am" icon={BookmarkPlus} onPress={onAddBookmark} />
  );

  // After an error the header states the cause, and the area is not known to be empty.
  const emptyState = error ? (
    addButton
  ) : (
    <EmptyState
      icon={MapPinned}
      title={isOnline ? 'Nothing here yet' : 'No bookmarks yet'}
      message={
        isOnline
          ? 'Spots, competitions and events in this area appear here.'
          : 'Places that you bookmark are available without a connection.'
      }
    >
      {addButton}
    </EmptyState>
  );

  return (
    <ScreenList
      data={rows}
      keyExtractor={({ item }) => getMarkerKey(item)}
      renderItem={({ item: { item, distanceM } }) => (
        <MarkerRow marker={item} distanceM={distanceM} onSelect={onSelect} />
      )}
      onRefresh={refetch}
      ListHeaderComponent={
        <Column>
          {header}
          {rows.length > 0 && (
            <SectionHeader
              title={isOnline ? 'Pins and spots' : 'Your bookmarks'}
              detail={aggregates.length > 0 ? 'Only the nearest' : 'Nearest first'}
            />
          )}
        </Column>
      }
      ListEmptyComponent={isLoading ? <Skeleton rowHeight={72} /> : emptyState}
      ListFooterComponent={rows.length > 0 ? addButton : null}
    />
  );
}
