import { randomUUID } from 'node:crypto';

import {
  createImportedSessions,
  type HistoryPreview,
  type ImportChoices,
  importHistory,
} from '@fitness/domain/history-files';
import { runToCompletion } from '@fitness/domain/import-files';
import { recordingSchema, sessionSchema } from '@fitness/domain/sessions';

export const STRONG_HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';
export const HEVY_HEADER =
  'title,start_time,end_time,description,exercise_title,superset_id,exercise_notes,set_index,set_type,weight_kg,reps,distance_km,duration_seconds,rpe';

/** A Strong log of two push days and a leg day, with one typo and one exercise outside the catalogue. */
export const STRONG_LOG = [
  STRONG_HEADER,
  '2025-03-03 18:12:00,Push,1h,Bench Press (Barbell),W,95,10,0,0,,,',
  '2025-03-03 18:12:00,Push,1h,Bench Press (Barbell),1,155,6,0,0,,,8',
  '2025-03-03 18:12:00,Push,1h,Doorway press,1,20,12,0,0,,,',
  '2025-03-05 18:00:00,Legs,50min,Squat (Barbell),1,185,5,0,0,,,',
  '2025-03-05 18:00:00,Legs,50min,Squat (Barbell),2,185,877777,0,0,,,',
  '2025-03-10 18:30:00,Push,1h,Bench Press (Barbell),1,160,6,0,0,,,',
].join('\n');

export const readBytes = (name: string, bytes: Uint8Array) =>
  runToCompletion(importHistory(name, bytes));
export const readText = (text: string, name = 'log.csv') =>
  readBytes(name, new TextEncoder().encode(text));

/** Returns the records that confirming the preview stores, each checked against its schema. */
export function importRecords(
  { history, exercises }: HistoryPreview,
  choices: Partial<ImportChoices> = {},
) {
  const exercisesByName = new Map(exercises.map(({ name, exercise }) => [name, exercise]));
  const records = createImportedSessions(
    history,
    { weightUnit: 'kg', dateOrder: 'dayFirst', sport: null, exercisesByName, ...choices },
    { importId: randomUUID(), generateId: randomUUID, maxHeartRateBpm: null },
  );
  return [...records].map(({ session, recording }) => ({
    session: sessionSchema.parse(session),
    recording: recordingSchema.nullable().parse(recording),
  }));
}

export function importSessions(preview: HistoryPreview, choices: Partial<ImportChoices> = {}) {
  return importRecords(preview, choices).map(({ session }) => session);
}
