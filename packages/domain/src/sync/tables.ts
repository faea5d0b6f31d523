import type { z } from 'zod';

import { analysisSchema } from '../analysis/analysis';
import { bookmarkSchema } from '../bookmarks/bookmark';
import { profileSchema } from '../profile/profile';
import { recordingSchema } from '../sessions/recording';
import { sessionSchema } from '../sessions/session';
import { workoutSchema } from '../workouts/workout';

const schemasByTable = {
  profiles: profileSchema,
  workouts: workoutSchema,
  sessions: sessionSchema,
  recordings: recordingSchema,
  bookmarks: bookmarkSchema,
  analyses: analysisSchema,
};

/** A table whose records belong to one user and are synced between that user's phones. */
export type SyncTable = keyof typeof schemasByTable;
export type SyncRecord<Table extends SyncTable> = z.infer<(typeof schemasByTable)[Table]>;

export const RECORD_SCHEMAS: { [Table in SyncTable]: z.ZodType<SyncRecord<Table>> } =
  schemasByTable;
export const SYNC_TABLES = Object.keys(RECORD_SCHEMAS) as SyncTable[];
