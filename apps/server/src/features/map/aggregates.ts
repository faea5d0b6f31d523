import { clampToRange, sumBy } from '@fitness/domain/common';
import { getEarliestCurrentDate } from '@fitness/domain/events';
import {
  type Bounds,
  getLongitudeSpan,
  type MarkerAggregate,
  MAX_MARKER_COUNT_PER_KIND,
  SHARED_MARKER_KINDS,
  type SharedMarkerKind,
  splitAtAntimeridian,
} from '@fitness/domain/map';
import { type Expression, sql } from 'kysely';

import type { ServerContext } from '../../context';
import { MARKER_SOURCES, type MarkerScope } from './marker-sources';

/** A viewport's longer side spans at most this many grid squares, which bounds the response. */
const MAX_SQUARE_COUNT_PER_SIDE = 16;
const GRID_LEVEL_RANGE = { min: 4, max: 24 };

/** A viewport at a finer level spans at most 0.7 degrees, and is aggregated on request. */
const MAX_STORED_GRID_LEVEL = 12;

const WORLD_BOUNDS: Bounds = { west: -180, south: -90, east: 180, north: 90 };

/** No user has this id, so it sees public markers only. */
const NIL_USER_ID = '00000000-0000-0000-0000-000000000000';

function getGridLevel(bounds: Bounds): number {
  const spanDeg = Math.max(getLongitudeSpan(bounds), bounds.north - bounds.south);
  const gridLevel = Math.floor(Math.log2((360 * MAX_SQUARE_COUNT_PER_SIDE) / spanDeg));
  return clampToRange(gridLevel, GRID_LEVEL_RANGE);
}

/** Sums the rows of `source`, each of which represents `weight` markers, by grid square. */
function aggregateOnGrid(
  kind: SharedMarkerKind,
  gridLevel: number,
  source: Expression<unknown>,
  weight: Expression<unknown> = sql`1`,
) {
  const squareSizeDeg = 360 / 2 ** gridLevel;
  return sql<MarkerAggregate>`
    select ${gridLevel}::integer as grid_level, ${kind}::text as kind,
      sum(lat * ${weight}) / sum(${weight}) as lat,
      sum(lng * ${weight}) / sum(${weight}) as lng,
      sum(${weight}) as marker_count
    from ${source} as source
    group by floor(source.lat / ${squareSizeDeg}), floor(source.lng / ${squareSizeDeg})`;
}

function listStoredAggregates(kind: SharedMarkerKind, gridLevel: number, scope: MarkerScope) {
  const { database, bounds } = scope;
  return database
    .selectFrom('markerAggregates')
    .select(['kind', 'lat', 'lng', 'markerCount'])
    .where('gridLevel', '=', gridLevel)
    .where('kind', '=', kind)
    .where((row) => row.between('lat', bounds.south, bounds.north))
    .where((row) =>
      row.or(splitAtAntimeridian(bounds).map(({ west, east }) => row.between('lng', west, east))),
    )
    .execute();
}

/** Returns the aggregates of a viewport that holds more than `MAX_MARKER_COUNT_PER_KIND`. */
export async function listAggregates(
  kind: SharedMarkerKind,
  scope: MarkerScope,
): Promise<MarkerAggregate[]> {
  const gridLevel = getGridLevel(scope.bounds);
  if (gridLevel <= MAX_STORED_GRID_LEVEL) {
    const aggregates = await listStoredAggregates(kind, gridLevel, scope);
    // A smaller total means that markers were added after the last rebuild.
    const markerCount = sumBy(aggregates, (aggregate) => aggregate.markerCount);
    if (markerCount > MAX_MARKER_COUNT_PER_KIND) return aggregates;
  }
  const locations = MARKER_SOURCES[kind].selectLocations(scope);
  return (await aggregateOnGrid(kind, gridLevel, locations).execute(scope.database)).rows;
}

/** Computes the finest stored grid from the markers, and each coarser grid from the one below. */
export async function rebuildAggregates({ database, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  const today = getEarliestCurrentDate(now.getTime());
  await database.transaction().execute(async (transaction) => {
    const scope = { database: transaction, userId: NIL_USER_ID, now, today, bounds: WORLD_BOUNDS };
    const insertRows = (rows: Expression<unknown>) =>
      sql`insert into marker_aggregates ${rows}`.execute(transaction);

    // This mode excludes a second rebuild and admits readers.
    await sql`lock table marker_aggregates in exclusive mode`.execute(transaction);
    await transaction.deleteFrom('markerAggregates').execute();
    for (const kind of SHARED_MARKER_KINDS) {
      const locations = MARKER_SOURCES[kind].selectLocations(scope);
      await insertRows(aggregateOnGrid(kind, MAX_STORED_GRID_LEVEL, locations));
      for (let level = MAX_STORED_GRID_LEVEL; level > GRID_LEVEL_RANGE.min; level -= 1) {
        const finerGrid = transaction
          .selectFrom('markerAggregates')
          .selectAll()
          .where('gridLevel', '=', level)
          .where('kind', '=', kind);
        await insertRows(aggregateOnGrid(kind, level - 1, finerGrid, sql`marker_count`));
      }
    }
  });
}
