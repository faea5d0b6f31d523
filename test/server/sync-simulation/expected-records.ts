import type { SyncDocument, SyncRecord } from '@fitness/domain/sync';

import { buildBookmark, buildSession, buildStep, buildWorkout } from '../../factories';

export const SIMULATED_TABLES = ['bookmarks', 'sessions', 'workouts'] as const;
export type SimulatedTable = (typeof SIMULATED_TABLES)[number];

/** Creates the fields of one merge unit, with values that identify the write `writeIndex`. */
type UnitFactory = (writeIndex: number) => SyncDocument;

const createTimestamp = (offsetSec: number) => new Date(1.7e12 + offsetSec * 1000).toISOString();

export const UNIT_FACTORIES: Record<SimulatedTable, UnitFactory[]> = {
  bookmarks: [
    (index) => ({ name: `write ${index}` }),
    (index) => ({ lat: index / 1000, lng: index / 1000 }),
  ],
  sessions: [
    (index) => ({ workoutName: `write ${index}` }),
    (index) => ({ startedAt: createTimestamp(index), endedAt: createTimestamp(index + 60) }),
  ],
  workouts: [
    (index) => ({ name: `write ${index}` }),
    (index) => ({
      format: index % 2 === 0 ? 'amrap' : 'standard',
      amrapCapSec: index % 2 === 0 ? 600 : null,
      steps: [buildStep({ customName: `write ${index}` })],
    }),
  ],
};

export function buildRecord(table: SimulatedTable, id: string): SyncRecord<SimulatedTable> {
  return { bookmarks: buildBookmark, sessions: buildSession, workouts: buildWorkout }[table]({
    id,
  });
}

export interface ExpectedRecord {
  table: SimulatedTable;
  id: string;
  /** For each merge unit, the latest write of each phone. Of several, which are concurrent, any may win. */
  unitWrites: Map<string, SyncDocument>[];
  isDeleted: boolean;
  /**
   * Set while the workout must be private: the revision that each other phone had when it was
   * unshared. A phone that still has that revision cannot know of it.
   */
  revisionsAtUnshare: Map<string, number> | null;
}
