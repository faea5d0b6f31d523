import type { DistanceUnit } from '@fitness/domain/common';
import { parseCalendarDate } from '@fitness/domain/events';
import { type Marker, MARKER_KINDS, type MarkerCluster } from '@fitness/domain/map';
import { PRESENCE_PERIOD_DAYS } from '@fitness/domain/presence';

import { MARKER_APPEARANCES } from '@/components/geography';
import { describeStatus } from '@/features/competitions';
import { describeCourse } from '@/features/map/events/event-text';
import { formatCount, formatDate, formatNumber } from '@/ui/format';
import { SPORT_APPEARANCES } from '@/ui/sport-appearance';

/** Ids are unique within a kind only. */
export function getMarkerKey({ kind, id }: Marker | MarkerCluster): string {
  return `${kind}:${id}`;
}

export function getMarkerTitle(marker: Marker): string {
  if (marker.kind === 'presenceCell') return MARKER_APPEARANCES.presenceCell.label;
  return marker.kind === 'bookmark' ? marker.name : marker.title;
}

export function getMarkerSubtitle(marker: Marker, unit: DistanceUnit, now: Date): string {
  switch (marker.kind) {
    case 'presenceCell':
      return `${formatNumber(marker.minPointCount)}+ sessions in ${PRESENCE_PERIOD_DAYS} days`;
    case 'competition': {
      const status = describeStatus({ ...marker, state: 'upcoming' }, now);
      return `${SPORT_APPEARANCES[marker.sport].label} · ${status.text}`;
    }
    case 'event':
      return `${describeCourse(marker.distanceKm, unit)} · ${formatDate(parseCalendarDate(marker.date))}`;
    case 'bookmark':
      return marker.note || MARKER_APPEARANCES.bookmark.label;
  }
}

/** "Event: Riverside 10K", "Group of 2 events, 1 bookmark". */
export function getMarkerLabel(item: Marker | MarkerCluster): string {
  if (item.kind === 'cluster') {
    const counts = MARKER_KINDS.filter((kind) => item.countByKind[kind] > 0).map((kind) =>
      formatCount(item.countByKind[kind], MARKER_APPEARANCES[kind].label.toLowerCase()),
    );
    return `Group of ${counts.join(', ')}`;
  }
  const { label } = MARKER_APPEARANCES[item.kind];
  return item.kind === 'presenceCell' ? label : `${label}: ${getMarkerTitle(item)}`;
}
