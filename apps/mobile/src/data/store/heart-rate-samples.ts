import type { HeartRateSample } from '@fitness/domain/sessions';

import type { StoreConnection } from './connection';

/** The samples of a session in progress. Its end moves them to a `recordings` record. */
export function createHeartRateSamples({ database }: StoreConnection) {
  return {
    insertSample(sessionId: string, { offsetMs, bpm }: HeartRateSample): void {
      database.run(
        'INSERT OR REPLACE INTO heart_rate_samples (session_id, offset_ms, bpm) VALUES (?, ?, ?)',
        [sessionId, offsetMs, bpm],
      );
    },

    listSamples(sessionId: string): HeartRateSample[] {
      return database.select<HeartRateSample>(
        'SELECT offset_ms AS offsetMs, bpm FROM heart_rate_samples WHERE session_id = ? ORDER BY offset_ms',
        [sessionId],
      );
    },

    deleteSamples(sessionId: string): void {
      database.run('DELETE FROM heart_rate_samples WHERE session_id = ?', [sessionId]);
    },
  };
}
