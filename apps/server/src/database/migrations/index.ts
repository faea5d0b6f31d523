import { accountsMigration } from './0001-accounts';
import { syncMigration } from './0002-sync';
import { reportsMigration } from './0003-reports';
import { workoutsMigration } from './0004-workouts';
import { friendsMigration } from './0005-friends';
import { competitionsMigration } from './0006-competitions';
import { eventsMigration } from './0007-events';
import { presenceMigration } from './0008-presence';
import { mapMigration } from './0009-map';
import { analysisMigration } from './0010-analysis';
import { competitionSearchMigration } from './0011-competition-search';
import { limitsMigration } from './0012-limits';
import { syncVersionsMigration } from './0013-sync-versions';
import { eventRegistrationMigration } from './0014-event-registration';
import { deletedAccountsMigration } from './0015-deleted-accounts';
import { exercisesMigration } from './0016-exercises';
import { competitionTotalsMigration } from './0017-competition-totals';
import { plansMigration } from './0018-plans';
import { notificationsMigration } from './0019-notifications';
import { competitionAccessMigration } from './0020-competition-access';
import { workoutSearchBlocksMigration } from './0021-workout-search-blocks';

/** Migrations run in the order of their names. A released migration never changes. */
export const MIGRATIONS = {
  '0001-accounts': accountsMigration,
  '0002-sync': syncMigration,
  '0003-reports': reportsMigration,
  '0004-workouts': workoutsMigration,
  '0005-friends': friendsMigration,
  '0006-competitions': competitionsMigration,
  '0007-events': eventsMigration,
  '0008-presence': presenceMigration,
  '0009-map': mapMigration,
  '0010-analysis': analysisMigration,
  '0011-competition-search': competitionSearchMigration,
  '0012-limits': limitsMigration,
  '0013-sync-versions': syncVersionsMigration,
  '0014-event-registration': eventRegistrationMigration,
  '0015-deleted-accounts': deletedAccountsMigration,
  '0016-exercises': exercisesMigration,
  '0017-competition-totals': competitionTotalsMigration,
  '0018-plans': plansMigration,
  '0019-notifications': notificationsMigration,
  '0020-competition-access': competitionAccessMigration,
  '0021-workout-search-blocks': workoutSearchBlocksMigration,
};
