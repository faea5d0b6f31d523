import { computeRepCount, type Session } from '@fitness/domain/sessions';
import { listPerformances } from '@fitness/domain/statistics';

import type { SqlDatabase } from '@/services/databases';

/** Replaces the derived rows of a session. A deleted (null) or discarded session has none. */
export function indexSession(
  database: SqlDatabase,
  sessionId: string,
  session: Session | null,
): void {
  database.run('DELETE FROM session_totals WHERE session_id = ?', [sessionId]);
  database.run('DELETE FROM performances WHERE session_id = ?', [sessionId]);
  if (session?.state !== 'finished') return;

  const startedAtMs = Date.parse(session.startedAt);
  database.run('INSERT INTO session_totals VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)', [
    startedAtMs,
    sessionId,
    computeRepCount(session.stepResults),
    session.tonnageKg,
    session.activeSec,
    session.distanceM ?? 0,
    session.hrAvg,
    ...session.hrZoneSec,
  ]);
  for (const { metric, subject, exercise, value } of listPerformances(session)) {
    database.run('INSERT OR IGNORE INTO performance_subjects VALUES (?, ?)', [metric, subject]);
    database.run('INSERT INTO performances VALUES (?, ?, ?, ?, ?, ?, ?)', [
      sessionId,
      metric,
      subject,
      exercise?.exerciseId ?? null,
      exercise?.customName ?? null,
      value,
      startedAtMs,
    ]);
  }
}
