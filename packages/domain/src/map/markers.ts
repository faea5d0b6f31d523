import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import type { Bookmark } from '../bookmarks/bookmark';
import { computeDistanceM } from '../common/geometry';
import {
  calendarDateSchema,
  type Coordinates,
  coordinatesSchema,
  idSchema,
  sportSchema,
  timestampSchema,
} from '../common/schemas';
import { boundsSchema } from './bounds';

export const MAX_MARKER_COUNT_PER_KIND = 100;

export const SHARED_MARKER_KINDS = ['presenceCell', 'competition', 'event'] as const;
export type SharedMarkerKind = (typeof SHARED_MARKER_KINDS)[number];

export const MARKER_KINDS = [...SHARED_MARKER_KINDS, 'bookmark'] as const;
export type MarkerKind = (typeof MARKER_KINDS)[number];

const sharedMarkerSchema = z.discriminatedUnion('kind', [
  coordinatesSchema.extend({
    kind: z.literal('presenceCell'),
    id: z.string(),
    minPointCount: z.int(),
    sports: z.array(sportSchema),
    lastDay: calendarDateSchema,
  }),
  coordinatesSchema.extend({
    kind: z.literal('competition'),
    id: idSchema,
    title: z.string(),
    sport: sportSchema,
    startsAt: timestampSchema,
    endsAt: timestampSchema,
  }),
  coordinatesSchema.extend({
    kind: z.literal('event'),
    id: idSchema,
    title: z.string(),
    date: calendarDateSchema,
    distanceKm: z.number(),
  }),
]);
export type SharedMarker = z.infer<typeof sharedMarkerSchema>;

export type Marker = SharedMarker | (Bookmark & { kind: 'bookmark' });
export type MarkerOfKind<Kind extends MarkerKind> = Extract<Marker, { kind: Kind }>;

/** The number and the centroid of the markers of one kind in one square of a grid. */
const markerAggregateSchema = coordinatesSchema.extend({
  kind: z.enum(SHARED_MARKER_KINDS),
  markerCount: z.int(),
});
export type MarkerAggregate = z.infer<typeof markerAggregateSchema>;

export const searchMarkersEndpoint = defineEndpoint({
  // POST keeps the viewport out of URLs, which proxies log.
  method: 'POST',
  path: '/v1/map/search',
  summary: 'List the presence cells, open competitions and upcoming events in a viewport',
  body: z.object({
    bounds: boundsSchema,
    /** The caller's local date. Earlier events are left out. */
    today: calendarDateSchema,
  }),
  response: z.object({
    /** At most `MAX_MARKER_COUNT_PER_KIND` of each kind: those nearest to the center. */
    markers: z.array(sharedMarkerSchema),
    /** Cover all markers of each kind that exceeds the limit, including those in `markers`. */
    aggregates: z.array(markerAggregateSchema),
  }),
});

/** Pairs each item with its distance from `origin`, nearest first. */
export function sortByDistance<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates,
): { item: Item; distanceM: number }[] {
  return items
    .map((item) => ({ item, distanceM: computeDistanceM(origin, item) }))
    .sort((first, second) => first.distanceM - second.distanceM);
}
