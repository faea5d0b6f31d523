import { sql } from 'kysely';

export const workoutsMigration = sql`
  -- The SQL form of listSearchWords in the domain package. A test compares the two.
  create function list_search_words(workout jsonb) returns tsvector
  language plpgsql immutable strict parallel safe as $$
  declare
    exercise_ids text := jsonb_path_query_array(workout, '$.steps[*].exerciseId');
    custom_names text := jsonb_path_query_array(workout, '$.steps[*].customName ? (@ != null)');
    search_text text :=
      concat_ws(' ', workout ->> 'name', exercise_ids, replace(exercise_ids, '-', ''), custom_names);
  begin
    search_text := regexp_replace(normalize(lower(search_text), nfd), '[\\u0300-\\u036f]', '', 'g');
    search_text := replace(replace(translate(search_text, 'øłđı', 'oldi'), 'ß', 'ss'), 'æ', 'ae');
    return array_to_tsvector(array_remove(
      regexp_split_to_array(search_text, '[\\s\\u00a0!-/:-@[-\\x60{-~\\u2000-\\u206f]+'), ''
    ));
  end $$;

  alter table workouts
    add column share_number bigint,
    add column format text generated always as (document ->> 'format') stored,
    add column search_words tsvector generated always as (
      case when document -> 'isPublic' = 'true' then list_search_words(document) end
    ) stored;

  -- The server orders shared workouts itself: a client could pin one with a future updatedAt.
  create sequence workout_share_numbers;
  create function assign_share_number() returns trigger language plpgsql as $$
  begin
    new.share_number := case when new.document -> 'isPublic' = 'true'
      then coalesce(new.share_number, nextval('workout_share_numbers')) end;
    return new;
  end $$;
  create trigger assign_share_number before insert or update on workouts
    for each row execute function assign_share_number();

  create index on workouts (share_number) where share_number is not null;
  create index on workouts (format, share_number) where share_number is not null;
  create index on workouts using gin (search_words) with (fastupdate = off)
    where share_number is not null;
`;
