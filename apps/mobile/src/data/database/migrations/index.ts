import { EXERCISE_STATISTICS_MIGRATION } from './exercise-statistics';
import { EXERCISES_MIGRATION } from './exercises';
import { OUTBOX_JSON_MIGRATION } from './outbox-json';
import { OUTDOOR_MIGRATION } from './outdoor';
import { PLANS_MIGRATION } from './plans';
import { RECONCILIATION_MIGRATION } from './reconciliation';
import { RECORDS_MIGRATION } from './records';
import { SESSION_BESTS_MIGRATION } from './session-bests';
import { SESSION_PROGRESS_MIGRATION } from './session-progress';
import { STATISTICS_MIGRATION } from './statistics';
import { SYNC_VERSIONS_MIGRATION } from './sync-versions';

/** The schema of an account's database. Append only: a released script must not change. */
export const ACCOUNT_MIGRATIONS = [
  RECORDS_MIGRATION,
  SESSION_PROGRESS_MIGRATION,
  OUTDOOR_MIGRATION,
  STATISTICS_MIGRATION,
  SYNC_VERSIONS_MIGRATION,
  EXERCISES_MIGRATION,
  EXERCISE_STATISTICS_MIGRATION,
  PLANS_MIGRATION,
  SESSION_BESTS_MIGRATION,
  RECONCILIATION_MIGRATION,
  OUTBOX_JSON_MIGRATION,
];
