import { sql } from 'kysely';

export const mapMigration = sql`
  create index on competitions using gist (point(lng, lat))
    where lat is not null and state in ('upcoming', 'live');

  create table marker_aggregates (
    grid_level integer not null,
    kind text not null,
    lat double precision not null,
    lng double precision not null,
    marker_count integer not null
  );
  create index on marker_aggregates (grid_level, kind, lng, lat);
`;
