import type { SyncRecord } from '@fitness/domain/sync';

import { buildBookmark, buildSession, buildWorkout } from '../../factories';

export const SIMULATED_TABLES = ['bookmarks', 'sessions', 'workouts'] as const;
type SimulatedTable = (typeof SIMULATED_TABLES)[number];

export const DELETED_LABEL = 'deleted';

/** Each write carries a unique label in a text field, which identifies it wherever it is stored. */
export function buildLabelledRecord(
  table: SimulatedTable,
  id: string,
  label: string,
): SyncRecord<SimulatedTable> {
  if (table === 'sessions') return buildSession({ id, workoutName: label });
  return table === 'workouts'
    ? buildWorkout({ id, name: label })
    : buildBookmark({ id, name: label });
}

export function getLabel(document: object | null | undefined): string {
  if (!document) return DELETED_LABEL;
  const { name, workoutName } = document as { name?: string; workoutName?: string };
  return String(name ?? workoutName);
}

export interface ExpectedRecord {
  table: SimulatedTable;
  id: string;
  /** By phone, its latest write. Several entries are concurrent writes, of which any may win. */
  labelsByPhone: Map<string, string>;
  deletionCount: number;
}
