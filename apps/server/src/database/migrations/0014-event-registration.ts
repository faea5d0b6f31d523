import { sql } from 'kysely';

export const eventRegistrationMigration = sql`
  alter table events add column registration_url text;
`;
