import { sql } from 'kysely';

// With the block of each share number in the word index, a search can skip older matches unread.
export const workoutSearchBlocksMigration = sql`
  drop index workouts_search_words_idx;
  create index on workouts using gin (search_words, (array[share_number / 1024]))
    with (fastupdate = off) where share_number is not null;
`;
