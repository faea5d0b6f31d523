import { summarizeSessionBests } from '@fitness/domain/analysis';
import { computeRepCount, hasActivity, type Session } from '@fitness/domain/sessions';
import { countSessionMuscleSets, getMerit, listPerformances } from '@fitness/domain/statistics';

import type { SqlDatabase } from '@/services/databases';

/** Replaces the derived rows of a session. A deleted (null) one and one without activity have none. */
export function indexSession(
  database: SqlDatabase,
  sessionId: string,
  session: Session | null,
): void {
  database.run('DELETE FROM session_totals WHERE session_id = ?', [sessionId]);
  database.run('DELETE FROM performances WHERE session_id = ?', [sessionId]);
  if (session === null || !hasActivity(session)) return;

  const startedAtMs = Date.parse(session.startedAt);
  database.run('INSERT INTO session_totals VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)', [
    startedAtMs,
    sessionId,
    computeRepCount(session.stepResults),
    session.tonnageKg,
    session.activeSec,
    session.distanceM ?? 0,
    session.hrAvg,
    ...session.hrZoneSec,
    JSON.stringify(countSessionMuscleSets(session)),
    JSON.stringify(summarizeSessionBests(session)),
  ]);

  // One statement inserts all rows, because each statement is a call into the native module.
  const rows = listPerformances(session).map((performance) => {
    const { metric, subject, exercise, value } = performance;
    const { exerciseId, customName, customTraits } = exercise ?? {};
    return [metric, subject, exerciseId, customName, value, customTraits, getMerit(performance)];
  });
  database.run(
    `INSERT INTO performances
       (session_id, started_at_ms, metric, subject, exercise_id, custom_name, value, custom_traits, merit)
     SELECT ?, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
     FROM json_each(?)`,
    [sessionId, startedAtMs, JSON.stringify(rows)],
  );
  database.run(
    'INSERT OR IGNORE INTO performance_subjects SELECT metric, subject FROM performances WHERE session_id = ?',
    [sessionId],
  );
}
