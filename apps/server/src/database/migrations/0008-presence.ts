import { sql } from 'kysely';

// Neither table has a serial number, a timestamp or a user id.
export const presenceMigration = sql`
  create table presence_contributors (
    day date not null,
    contributor_hash text not null,
    primary key (day, contributor_hash)
  );

  create table presence_tallies (
    day date not null,
    lat double precision not null,
    lng double precision not null,
    point_count integer not null,
    point_count_by_sport jsonb not null,
    primary key (day, lat, lng)
  );
  create index on presence_tallies (day, hashfloat8(lat * 1000 + lng));
  create index on presence_tallies using gist (point(lng, lat)) where point_count >= 3;
`;
