import type { AccountTables } from '../features/account/tables';
import type { AnalysisTables } from '../features/analysis/tables';
import type { AuthTables } from '../features/auth/tables';
import type { CompetitionsTables } from '../features/competitions/tables';
import type { EventsTables } from '../features/events/tables';
import type { FriendsTables } from '../features/friends/tables';
import type { LimitsTables } from '../features/limits/tables';
import type { MapTables } from '../features/map/tables';
import type { NotificationsTables } from '../features/notifications/tables';
import type { PresenceTables } from '../features/presence/tables';
import type { ReportsTables } from '../features/reports/tables';
import type { SyncTables } from '../features/sync/tables';
import type { WorkoutsTables } from '../features/workouts/tables';
import type { RateLimitTables } from '../security/rate-limit-tables';

/** Every table. A feature that adds columns to a synced table declares only those columns. */
export type Tables = AccountTables &
  AnalysisTables &
  AuthTables &
  CompetitionsTables &
  EventsTables &
  FriendsTables &
  LimitsTables &
  MapTables &
  NotificationsTables &
  PresenceTables &
  RateLimitTables &
  ReportsTables &
  SyncTables &
  WorkoutsTables;
