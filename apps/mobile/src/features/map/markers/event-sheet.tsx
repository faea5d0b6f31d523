import { parseCalendarDate } from '@fitness/domain/events';
import type { MarkerOfKind } from '@fitness/domain/map';

import { MarkerSummary } from '@/components/geography';
import { EventBadge } from '@/features/map/events/event-badge';
import { EventFacts } from '@/features/map/events/event-facts';
import { useEvent } from '@/features/map/events/event-queries';
import { ParticipationButton } from '@/features/map/events/participation-button';
import { formatLongDate } from '@/ui/format';
import { DetailSheet } from './detail-sheet';

interface EventSheetProps {
  marker: MarkerOfKind<'event'>;
  onClose: () => void;
}

export function EventSheet({ marker, onClose }: EventSheetProps) {
  const { data: event, error, refetch } = useEvent(marker.id);
  const date = formatLongDate(parseCalendarDate(marker.date));
  return (
    <DetailSheet
      title={marker.title}
      summary={
        <MarkerSummary kind="event" coordinates={marker} title={date}>
          {event && <EventBadge event={event} />}
        </MarkerSummary>
      }
      details={event ? <EventFacts event={event} isOnSurface /> : null}
      error={error}
      joinButton={event && <ParticipationButton event={event} />}
      href={`/events/${marker.id}`}
      onRetry={() => void refetch()}
      onClose={onClose}
    />
  );
}
