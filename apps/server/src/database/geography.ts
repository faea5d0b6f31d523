import { type Coordinates, EARTH_RADIUS_M } from '@fitness/domain/common';
import { type Bounds, getCircleBounds, splitAtAntimeridian } from '@fitness/domain/map';
import { sql } from 'kysely';

// These expressions read the columns `lat` and `lng`, and use a GiST index on `point(lng, lat)`.

export function isWithinBounds(bounds: Bounds) {
  const conditions = splitAtAntimeridian(bounds).map(
    ({ west, south, east, north }) =>
      sql`point(lng, lat) <@ box(point(${west}, ${south}), point(${east}, ${north}))`,
  );
  return sql<boolean>`(${sql.join(conditions, sql` or `)})`;
}

export function isWithinRadius(center: Coordinates, radiusM: number) {
  return sql<boolean>`(
    ${isWithinBounds(getCircleBounds(center, radiusM))}
    and sind(lat) * sind(${center.lat}) + cosd(lat) * cosd(${center.lat}) * cosd(lng - ${center.lng})
      >= ${Math.cos(radiusM / EARTH_RADIUS_M)}
  )`;
}

/** The planar distance in degrees, for a nearest-first index scan. */
export function getDegreeDistance(origin: Coordinates) {
  return sql<number>`point(lng, lat) <-> point(${origin.lng}, ${origin.lat})`;
}

/**
 * The LIMIT of a nearest-first query. PostgreSQL expects any box to hold 0.1% of a table, so for
 * a literal limit it sorts all rows in the box. For one that it cannot see, it scans in order.
 */
export function getNearestLimit(rowCount: number) {
  return sql<number>`(select ${rowCount}::integer)`;
}
