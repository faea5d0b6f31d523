import type { z } from 'zod';

import { analysisSchema } from '../analysis/analysis';
import { bookmarkSchema } from '../bookmarks/bookmark';
import { savedExerciseSchema } from '../exercises/saved-exercise';
import { trainingPlanSchema } from '../plans/training-plan';
import { profileSchema } from '../profile/profile';
import { recordingSchema } from '../sessions/recording';
import { sessionSchema } from '../sessions/session';
import { workoutSchema } from '../workouts/workout';
import { type Collection, createArrayCollection, OBJECT_COLLECTION } from './collections';

export interface TableRules<Field extends string = string> {
  /** Groups of fields that depend on each other. Every other field is a merge unit of its own. */
  mergeUnits?: readonly (readonly Field[])[];
  /** Fields that merge entry by entry. None is in `mergeUnits`. */
  collections?: Partial<Record<Field, Collection>>;
  /** Boolean fields whose `false` wins over a `true` that was written without knowledge of it. */
  privacyFields?: readonly Field[];
  /** Deleting a record of `parentTable` deletes the record of this table that has the same id. */
  parentTable?: string;
  /** A device can delete such a record, but neither create nor edit it. */
  isServerWritten?: boolean;
}

export interface TableDefinition extends TableRules {
  schema: z.ZodObject;
}

function defineTable<Schema extends z.ZodObject>(
  schema: Schema,
  rules: TableRules<keyof z.infer<Schema> & string> = {},
) {
  return { schema, ...rules };
}

/** In download order: a new phone needs the profile first and the recordings last. */
const definitionsByTable = {
  profiles: defineTable(profileSchema, {
    collections: { variantChoices: OBJECT_COLLECTION, starterLevelScales: OBJECT_COLLECTION },
    privacyFields: ['shareLocation'],
  }),
  exercises: defineTable(savedExerciseSchema, {
    mergeUnits: [['primaryMuscles', 'secondaryMuscles']],
    collections: { aliases: createArrayCollection() },
  }),
  workouts: defineTable(workoutSchema, {
    mergeUnits: [['format', 'steps', 'tabata', 'amrapCapSec', 'pyramid', 'emom']],
    privacyFields: ['isPublic'],
  }),
  plans: defineTable(trainingPlanSchema, {
    mergeUnits: [['weekdays', 'weekdaysChangedOn']],
    collections: {
      dayChanges: createArrayCollection('date'),
      excludedExerciseIds: createArrayCollection(),
    },
  }),
  bookmarks: defineTable(bookmarkSchema, { mergeUnits: [['lat', 'lng']] }),
  analyses: defineTable(analysisSchema, { isServerWritten: true }),
  sessions: defineTable(sessionSchema, {
    mergeUnits: [
      ['stepResults', 'recordedStepResults', 'tonnageKg', 'roundCount', 'roundStepCount', 'score'],
      ['startedAt', 'endedAt', 'activeSec', 'recordedTimes'],
      ['hrAvg', 'hrMax', 'hrZoneSec'],
    ],
  }),
  recordings: defineTable(recordingSchema, { parentTable: 'sessions' }),
};

/** A table whose records belong to one user and are synced between that user's phones. */
export type SyncTable = keyof typeof definitionsByTable;
export type SyncRecord<Table extends SyncTable> = {
  [Name in SyncTable]: z.infer<(typeof definitionsByTable)[Name]['schema']>;
}[Table] & { id: string };

/** A record as it is stored and sent. It can hold fields that this release does not know. */
export type SyncDocument = Record<string, unknown>;

export interface RecordKey {
  table: SyncTable;
  recordId: string;
}

export const TABLE_DEFINITIONS: Record<SyncTable, TableDefinition> = definitionsByTable;
export const SYNC_TABLES = Object.keys(TABLE_DEFINITIONS) as SyncTable[];

export function isSyncTable(name: string): name is SyncTable {
  return (SYNC_TABLES as string[]).includes(name);
}

export function formatRecordKey({ table, recordId }: RecordKey): string {
  return `${table}/${recordId}`;
}
