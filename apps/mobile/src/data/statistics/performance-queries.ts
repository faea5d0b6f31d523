import type { Session } from '@fitness/domain/sessions';
import { isRecordEligible, listPerformances, type Performance } from '@fitness/domain/statistics';

import type { SqlValue } from '@/services/databases';
import type { StoreConnection } from '@/data/store/connection';

export type DatedPerformance = Performance & { sessionId: string; startedAtMs: number };

type PerformanceRow = Omit<DatedPerformance, 'exercise'> & {
  exerciseId: string | null;
  customName: string | null;
};

export function createPerformanceQueries({ database }: StoreConnection) {
  function selectPerformances(clauses: string, parameters: SqlValue[] = []): DatedPerformance[] {
    const rows = database.select<PerformanceRow>(
      `SELECT session_id AS sessionId, metric, subject, exercise_id AS exerciseId, custom_name AS customName,
       value, started_at_ms AS startedAtMs
     FROM performances ${clauses}`,
      parameters,
    );
    return rows.map(({ exerciseId, customName, ...row }) => ({
      ...row,
      exercise: exerciseId === null ? null : { exerciseId, customName },
    }));
  }

  /** Lists the best performance of each metric and subject, the most recent record first. */
  function listPersonalRecords(): DatedPerformance[] {
    return selectPerformances(`WHERE rowid IN (
       SELECT (SELECT rowid FROM performances AS best WHERE best.metric = pair.metric AND best.subject = pair.subject
               ORDER BY value DESC, started_at_ms LIMIT 1)
       FROM performance_subjects AS pair)
     ORDER BY started_at_ms DESC`).filter(isRecordEligible);
  }

  /** Lists the performances of `session` that beat every earlier one. A first attempt is no record. */
  function listNewRecords(session: Session): Performance[] {
    return listPerformances(session)
      .filter(isRecordEligible)
      .filter(({ metric, subject, value }) => {
        const [previousBest] = selectPerformances(
          'INDEXED BY performances_by_value WHERE metric = ? AND subject = ? AND started_at_ms < ? ORDER BY value DESC LIMIT 1',
          [metric, subject, Date.parse(session.startedAt)],
        );
        return previousBest !== undefined && value > previousBest.value;
      });
  }

  /** Lists the latest `maxCount` performances of one metric and subject, latest first. */
  function listRecentPerformances(
    metric: string,
    subject: string,
    maxCount: number,
  ): DatedPerformance[] {
    return selectPerformances(
      'WHERE metric = ? AND subject = ? ORDER BY started_at_ms DESC LIMIT ?',
      [metric, subject, maxCount],
    );
  }

  return { listPersonalRecords, listNewRecords, listRecentPerformances };
}
