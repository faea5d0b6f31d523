import type { Coordinates } from '@fitness/domain/common';
import type { Bounds, SharedMarker, SharedMarkerKind } from '@fitness/domain/map';
import { PRESENCE_PERIOD_DAYS, summarizePresence } from '@fitness/domain/presence';
import type { Expression, NotNull } from 'kysely';

import type { Database } from '../../database/connection';
import { getDegreeDistance, getNearestLimit, isWithinBounds } from '../../database/geography';
import { isCompetitionOpenAt, isCompetitionVisibleTo } from '../competitions';
import { selectVisibleEvents } from '../events';
import { selectVisibleTallies } from '../presence';

/** Which markers a query covers. */
export interface MarkerScope {
  database: Database;
  userId: string;
  now: Date;
  today: string;
  bounds: Bounds;
}

export interface MarkerSource {
  /** A subquery with the `lat` and `lng` of each marker. */
  selectLocations(scope: MarkerScope): Expression<unknown>;
  /** Returns the `limit` markers that are nearest to `origin`. */
  listNearest(scope: MarkerScope, origin: Coordinates, limit: number): Promise<SharedMarker[]>;
}

function selectTallies({ database, now, bounds }: MarkerScope) {
  return selectVisibleTallies(database, now).where(isWithinBounds(bounds)).select(['lat', 'lng']);
}

function selectCompetitions({ database, userId, now, bounds }: MarkerScope) {
  return database
    .selectFrom('competitions')
    .where('lat', 'is not', null)
    .where(isCompetitionOpenAt(now))
    .where(isCompetitionVisibleTo(userId))
    .where(isWithinBounds(bounds))
    .select(['lat', 'lng'])
    .$narrowType<{ lat: NotNull; lng: NotNull }>();
}

function selectEvents({ database, userId, today, bounds }: MarkerScope) {
  return selectVisibleEvents(database, userId)
    .where('isCancelled', '=', false)
    .where('date', '>=', today)
    .where(isWithinBounds(bounds))
    .select(['lat', 'lng']);
}

const presenceSource: MarkerSource = {
  selectLocations: (scope) => selectTallies(scope).distinct(),
  async listNearest(scope, origin, limit) {
    const tallies = await selectTallies(scope)
      .select(['day', 'pointCountBySport'])
      .orderBy(getDegreeDistance(origin))
      .limit(getNearestLimit(limit * PRESENCE_PERIOD_DAYS))
      .execute();

    const cells = new Map<string, Coordinates & { tallies: typeof tallies }>();
    for (const tally of tallies) {
      const id = `${tally.lat},${tally.lng}`;
      const cell = cells.get(id) ?? { lat: tally.lat, lng: tally.lng, tallies: [] };
      cell.tallies.push(tally);
      cells.set(id, cell);
    }
    return [...cells].slice(0, limit).flatMap(([id, { lat, lng, tallies: cellTallies }]) => {
      const summary = summarizePresence(cellTallies);
      return summary ? [{ kind: 'presenceCell', id, lat, lng, ...summary }] : [];
    });
  },
};

const competitionSource: MarkerSource = {
  selectLocations: selectCompetitions,
  async listNearest(scope, origin, limit) {
    const rows = await selectCompetitions(scope)
      .select(['id', 'title', 'sport', 'startsAt', 'endsAt'])
      .orderBy(getDegreeDistance(origin))
      .limit(getNearestLimit(limit))
      .execute();
    return rows.map((row) => ({
      ...row,
      kind: 'competition',
      startsAt: row.startsAt.toISOString(),
      endsAt: row.endsAt.toISOString(),
    }));
  },
};

const eventSource: MarkerSource = {
  selectLocations: selectEvents,
  async listNearest(scope, origin, limit) {
    const rows = await selectEvents(scope)
      .select(['id', 'title', 'date', 'distanceKm'])
      .orderBy(getDegreeDistance(origin))
      .limit(getNearestLimit(limit))
      .execute();
    return rows.map((row) => ({ ...row, kind: 'event' }));
  },
};

export const MARKER_SOURCES: Record<SharedMarkerKind, MarkerSource> = {
  presenceCell: presenceSource,
  competition: competitionSource,
  event: eventSource,
};
