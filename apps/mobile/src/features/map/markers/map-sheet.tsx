import type { Bookmark } from '@fitness/domain/bookmarks';
import type { Coordinates } from '@fitness/domain/common';
import type { Marker } from '@fitness/domain/map';

import { CitySheet, LocationPickerSheet } from '@/components/geography';
import { ShareLocationSetting } from '@/features/account';
import { BookmarkSheet } from '@/features/map/bookmarks/bookmark-sheet';
import { Sheet } from '@/ui/sheet';
import { CompetitionSheet } from './competition-sheet';
import { EventSheet } from './event-sheet';
import { PresenceSheet } from './presence-sheet';

export type SheetContent =
  | Marker
  | { kind: 'newBookmark'; bookmark: Bookmark }
  | { kind: 'bookmarkLocation' }
  | { kind: 'cities' }
  | { kind: 'sharing' };

interface MapSheetProps {
  content: SheetContent;
  onSelectLocation: (coordinates: Coordinates) => void;
  onAddBookmark: (coordinates: Coordinates) => void;
  onBookmarkSaved: (bookmark: Bookmark) => void;
  onClose: () => void;
}

export function MapSheet(props: MapSheetProps) {
  const { content, onSelectLocation, onAddBookmark, onBookmarkSaved, onClose } = props;
  switch (content.kind) {
    case 'presenceCell':
      return <PresenceSheet marker={content} onClose={onClose} />;
    case 'competition':
      return <CompetitionSheet marker={content} onClose={onClose} />;
    case 'event':
      return <EventSheet marker={content} onClose={onClose} />;
    case 'bookmark':
      return <BookmarkSheet bookmark={content} onSaved={onBookmarkSaved} onClose={onClose} />;
    case 'newBookmark':
      return (
        <BookmarkSheet
          bookmark={content.bookmark}
          isNew
          onSaved={onBookmarkSaved}
          onClose={onClose}
        />
      );
    case 'bookmarkLocation':
      return (
        <LocationPickerSheet
          kind="bookmark"
          initialValue={null}
          onSelect={onAddBookmark}
          onClose={onClose}
        />
      );
    case 'cities':
      return <CitySheet onSelect={onSelectLocation} onClose={onClose} />;
    case 'sharing':
      return (
        <Sheet title="Sharing" onClose={onClose}>
          <ShareLocationSetting isOnSurface />
        </Sheet>
      );
  }
}
