import { sql } from 'kysely';

// With these columns in the word index, a search reads no match of an older block or another format.
export const workoutSearchBlocksMigration = sql`
  drop index workouts_search_words_idx;
  create index on workouts using gin (search_words, (array[share_number / 1024]), (array[format]))
    with (fastupdate = off) where share_number is not null;
`;
